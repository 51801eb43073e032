import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS, SPRING } from '../../util/theme/tokens';

const THUMB_TRAVEL = 20;

/**
 * A non-interactive switch indicator. Put it in a Touchable or DetailRow with `role="switch"` and
 * `aria-checked`, so that the label is part of the touch target.
 */
export default function Switch({ isOn }) {
  const { colors, isDark } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  const offThumbColor = isDark ? colors.onBackgroundMuted : colors.surface;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : offThumbColor },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
