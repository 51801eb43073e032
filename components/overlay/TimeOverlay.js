import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { useTimeOverlayStore } from '../../store/timeOverlayStore';
import CurrentTime from './CurrentTime';

const FADE_IN = FadeIn.duration(140).reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.duration(220).reduceMotion(ReduceMotion.Never);

/** Covers the whole window while the store says so. Touches pass through it. */
export default function TimeOverlay() {
  const { colors, isDark } = useTheme();
  const isVisible = useTimeOverlayStore((state) => state.isVisible);
  if (!isVisible) {
    return null;
  }
  return (
    <Animated.View
      testID="time-overlay"
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.primary }]}
    >
      {/* The primary colour is light in a dark theme and dark in a light one. */}
      <StatusBar style={isDark ? 'dark' : 'light'} />
      <CurrentTime />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
