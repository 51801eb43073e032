import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import { findMatchedKeyword } from '../../util/zones/searchZones';
import { getSupportedZoneName } from '../../util/zones/zoneList';
import TimeZoneRow from './TimeZoneRow';

/** One zone of a virtualized list that looks like a RowGroup. */
export default function TimeZoneListItem({
  zone,
  query,
  chosenTimeZone,
  isFirst,
  isLast,
  onSelect,
}) {
  const { colors } = useTheme();
  const timeZone = getSupportedZoneName(zone);
  const keyword = findMatchedKeyword(zone, query);
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      <TimeZoneRow
        label={zone.city}
        description={keyword ? `${keyword} · ${zone.name}` : zone.name}
        timeZone={timeZone}
        isSelected={timeZone === chosenTimeZone}
        onPress={() => onSelect(timeZone)}
      />
      {!isLast && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control },
  last: { borderBottomLeftRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  divider: { height: 1, marginHorizontal: 14 },
});
