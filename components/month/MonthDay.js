import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export const DAY_HEIGHT = 50;

/** Seven two-digit numbers must fit side by side. */
const MAX_NUMBER_SCALE = 1.5;

/** The `dayComponent` of the month grid. `marking` comes from `useMonthMarks`. */
export default function MonthDay({ date, marking, onPress, onLongPress }) {
  const { colors } = useTheme();
  const { label, longPressLabel, dotColors, isToday, isSelected, isDisabled } = marking;
  const longPressProps = longPressLabel && {
    onLongPress: () => onLongPress(date),
    accessibilityActions: [{ name: 'longpress', label: longPressLabel }],
    onAccessibilityAction: () => onLongPress(date),
  };

  return (
    <Touchable
      testID={`month-day-${date.dateString}`}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      {...longPressProps}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.number,
          isSelected && { borderWidth: 2, borderColor: colors.primary },
          isToday && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          weight="semibold"
          color={isToday ? 'onPrimary' : 'onBackground'}
          maxFontSizeMultiplier={MAX_NUMBER_SCALE}
          style={styles.numberText}
        >
          {date.day}
        </Text>
      </View>
      {dotColors.length > 0 && (
        <View style={styles.dots}>
          {dotColors.map((color) => (
            <ColorDot key={color} color={color} size={5} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    height: DAY_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingTop: 2,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.35 },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  numberText: { fontSize: 17 },
  dots: { flexDirection: 'row', gap: 3 },
});
