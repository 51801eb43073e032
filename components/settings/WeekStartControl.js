import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { updateSettings, useSetting } from '../../store/settingsStore';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const OPTIONS = [
  { label: 'Monday', weekStart: 1 },
  { label: 'Sunday', weekStart: 0 },
];

/** The visible track is this much shorter at the top and at the bottom than the touch targets. */
const TRACK_INSET = 3;

/** @param {boolean} [props.isStacked] Lays the control out below its row instead of inside it. */
export default function WeekStartControl({ isStacked }) {
  const { colors } = useTheme();
  const selectedWeekStart = useSetting('weekStart');
  return (
    <View
      role="radiogroup"
      aria-label="Week starts"
      style={[styles.control, isStacked ? styles.stacked : styles.inline]}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]} />
      {OPTIONS.map(({ label, weekStart }) => {
        const isSelected = weekStart === selectedWeekStart;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ weekStart })}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'onBackground'}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  inline: { marginVertical: -4 },
  stacked: { flexWrap: 'wrap', marginHorizontal: 14, marginBottom: 8 },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.tile + TRACK_INSET,
  },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2 * TRACK_INSET,
    borderRadius: RADIUS.tile,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.tile,
  },
});
