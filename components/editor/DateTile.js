import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import { formatDateKey } from '../../util/time/dateKeys';
import { formatLongDate, formatMonth } from '../../util/time/format';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A date drawn as the page of a desk calendar, under the heading `label`. */
export default function DateTile({ label, dateKey, onPress }) {
  const { colors } = useTheme();
  const display = useDisplay();
  return (
    <Touchable
      aria-label={`${label}, ${formatLongDate(dateKey, display, display.todayKey)}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.heading, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="overline" color="onPrimaryContainer">
          {label}
        </Text>
      </View>
      <View style={styles.page}>
        <Text weight="semibold" color="primary">
          {formatDateKey(dateKey, 'dddd')}
        </Text>
        <Text variant="display" style={styles.day}>
          {formatDateKey(dateKey, 'D')}
        </Text>
        <Text variant="label" color="onBackgroundMuted">
          {formatMonth(dateKey, display.todayKey)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.block, overflow: 'hidden' },
  heading: { alignItems: 'center', paddingVertical: 9 },
  page: { alignItems: 'center', paddingTop: 12, paddingBottom: 14 },
  day: { fontSize: 52, lineHeight: 58 },
});
