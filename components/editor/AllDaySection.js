import { StyleSheet, View } from 'react-native';

import { useSheets } from '../../context/SheetContext';
import useIsLargeText from '../../hooks/useIsLargeText';
import { addDays, countDaysBetween } from '../../util/time/dateKeys';
import { formatCount } from '../../util/time/format';
import MonthSheet from '../month/MonthSheet';
import Text from '../ui/Text';
import DateTile from './DateTile';

/** The first and the last day of an all-day draft. */
export default function AllDaySection({ dateKey, dayCount, onPickDate, onEdit }) {
  const { showSheet } = useSheets();
  const isLargeText = useIsLargeText();
  const lastDateKey = addDays(dateKey, dayCount - 1);

  async function pickLastDate() {
    const result = await showSheet(MonthSheet, {
      title: 'Ends',
      selectedDateKey: lastDateKey,
      minDateKey: dateKey,
    });
    if (result) {
      onEdit({ dayCount: countDaysBetween(dateKey, result.dateKey) + 1 });
    }
  }

  return (
    <View style={styles.section}>
      <Text variant="display" style={styles.length}>
        {formatCount(dayCount, 'day')}
      </Text>
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.cell}>
          <DateTile label="Starts" dateKey={dateKey} onPress={onPickDate} />
        </View>
        <View style={!isLargeText && styles.cell}>
          <DateTile label="Ends" dateKey={lastDateKey} onPress={pickLastDate} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  length: { lineHeight: 50, letterSpacing: -0.4, textAlign: 'center' },
  tiles: { gap: 10 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
