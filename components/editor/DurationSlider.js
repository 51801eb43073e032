import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_DURATION_MINUTES } from '../../util/draft/limits';
import { getDurationViewport } from '../../util/draft/sliderGeometry';
import { MIN_TOUCH_SIZE, SPRING } from '../../util/theme/tokens';
import { formatDuration } from '../../util/time/format';
import DurationLabel from './DurationLabel';
import getAdjustableProps from './getAdjustableProps';
import useSliderDrag from './useSliderDrag';

export const BAR_RADIUS = 14;
/** The width of the bar at zero minutes, which holds the grip. */
const MIN_BAR_WIDTH = 24;
const GRIP_CENTER_INSET = 16;
/** Negative, so that a drag can rest on the last visible step without growing further. */
const EDGE_INSET = -4;

/** A bar whose length is the duration. */
export default function DurationSlider({
  durationMinutes,
  maxDurationMinutes,
  hasLabel,
  onChange,
  onStep,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { gesture, handleX, isPressed, fadeInStyle } = useSliderDrag({
    testID: 'duration-drag',
    valueMinutes: durationMinutes,
    minMinutes: MIN_DURATION_MINUTES,
    maxMinutes: maxDurationMinutes,
    minScrollMinutes: 0,
    maxScrollMinutes: maxDurationMinutes,
    trackWidth: Math.max(0, width - MIN_BAR_WIDTH),
    edgeInset: EDGE_INSET,
    getViewport: getDurationViewport,
    onChange,
  });
  const durationText = formatDuration(durationMinutes);

  const barStyle = useAnimatedStyle(() => ({ width: MIN_BAR_WIDTH + handleX.get() }));
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: handleX.get() }] }));
  const gripStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPressed.get() ? 1.3 : 1, SPRING) }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        {...getAdjustableProps('Duration', durationText, onStep)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.track, fadeInStyle, { backgroundColor: colors.surface }]}
      >
        <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, barStyle]} />
        {hasLabel && (
          <DurationLabel text={durationText} handleX={handleX} minBarWidth={MIN_BAR_WIDTH} />
        )}
        <Animated.View testID="duration-handle" style={[styles.handle, followStyle]}>
          <Animated.View style={gripStyle}>
            <GripVertical size={18} strokeWidth={2.6} color={colors.onPrimary} />
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: BAR_RADIUS,
    cursor: 'pointer',
  },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: BAR_RADIUS },
  handle: {
    position: 'absolute',
    left: MIN_BAR_WIDTH - GRIP_CENTER_INSET - MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
