import { StyleSheet, View } from 'react-native';

import { addMonths, formatDateKey } from '../../util/time/dateKeys';
import Button from '../ui/Button';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** The twelve months in the year of `monthStartKey`. `onPick` receives a month's first date key. */
export default function MonthPicker({ monthStartKey, onPick }) {
  const yearStartKey = formatDateKey(monthStartKey, 'YYYY-01-01');
  return (
    <View style={styles.months}>
      {MONTH_INDEXES.map((index) => addMonths(yearStartKey, index)).map((dateKey) => (
        <Button
          key={dateKey}
          label={formatDateKey(dateKey, 'MMM')}
          aria-label={`Show ${formatDateKey(dateKey, 'MMMM YYYY')}`}
          aria-selected={dateKey === monthStartKey}
          variant={dateKey === monthStartKey ? 'primary' : 'secondary'}
          onPress={() => onPick(dateKey)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: 20 },
  month: { flexGrow: 1, flexBasis: '30%', minHeight: 62, paddingHorizontal: 0 },
});
