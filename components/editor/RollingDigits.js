import { StyleSheet } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { FONTS } from '../../util/theme/tokens';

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

/** Digits that roll when they change and fade with `isVisible`. They fill their parent. */
export default function RollingDigits({ digits, color, isVisible }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, FADE) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, fadeStyle]}>
      {/* A rolling digit ignores a change of style, so another colour needs another instance. */}
      <AnimatedRollingNumber
        key={color}
        value={Number(digits)}
        formattedText={digits}
        spinningAnimationConfig={ROLL}
        numberTextProps={READOUT_TEXT_PROPS}
        textStyle={[READOUT_TEXT_STYLE, { color }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'flex-end' },
});
