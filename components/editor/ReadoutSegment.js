import { StyleSheet } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Touchable from '../ui/Touchable';

export const READOUT_TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };
export const READOUT_TEXT_STYLE = {
  fontFamily: FONTS.bold,
  fontSize: 42,
  lineHeight: 50,
  letterSpacing: -1,
  fontVariant: ['tabular-nums'],
};

const ROLL = { duration: 260, easing: Easing.out(Easing.cubic) };
const FADE = { duration: 180, reduceMotion: ReduceMotion.Never };

/**
 * The hour or the minute of the start, as a button that shows that unit on the dial.
 *
 * A rolling digit ignores a change of style, so the two colours are two layers that cross-fade,
 * and each is keyed by its colour.
 */
export default function ReadoutSegment({ label, digits, isSelected, onPress }) {
  const { colors } = useTheme();
  const idleStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSelected ? 0 : 1, FADE) }));
  const selectedStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSelected ? 1 : 0, FADE) }));

  const renderDigits = (color) => (
    <AnimatedRollingNumber
      key={color}
      value={Number(digits)}
      formattedText={digits}
      spinningAnimationConfig={ROLL}
      textProps={READOUT_TEXT_PROPS}
      textStyle={[READOUT_TEXT_STYLE, { color }]}
    />
  );

  return (
    <Touchable
      aria-label={`${label} ${digits}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Animated.View aria-hidden style={[styles.layer, idleStyle]}>
        {renderDigits(colors.onBackground)}
      </Animated.View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, selectedStyle]}>
        {renderDigits(colors.primary)}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile },
  layer: { alignItems: 'flex-end' },
});
