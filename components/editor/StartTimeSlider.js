import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import { LAST_STEP_MINUTES } from '../../util/draft/limits';
import {
  getStartViewport,
  MAX_SPAN_MINUTES,
  TRACK_END_MINUTES,
  TRACK_START_MINUTES,
} from '../../util/draft/sliderGeometry';
import { MIN_TOUCH_SIZE, RADIUS, SPRING } from '../../util/theme/tokens';
import { formatMinutesOfDay } from '../../util/time/format';
import BusyBlocks from './BusyBlocks';
import getAdjustableProps from './getAdjustableProps';
import HourLabels from './HourLabels';
import useSliderDrag from './useSliderDrag';

const EDGE_INSET = 36;
const MIN_EVENT_WIDTH = 8;

/** About six hours of the day, with the draft among the day's other events. */
export default function StartTimeSlider({
  startMinutes,
  durationMinutes,
  busyPeriods,
  onChange,
  onStep,
}) {
  const { colors } = useTheme();
  const display = useDisplay();
  const [trackWidth, setTrackWidth] = useState(0);
  const pointsPerMinute = trackWidth / MAX_SPAN_MINUTES;
  const { gesture, handleX, viewport, isPressed, fadeInStyle } = useSliderDrag({
    testID: 'start-drag',
    valueMinutes: startMinutes,
    minMinutes: 0,
    maxMinutes: LAST_STEP_MINUTES,
    minScrollMinutes: TRACK_START_MINUTES,
    maxScrollMinutes: TRACK_END_MINUTES,
    trackWidth,
    edgeInset: EDGE_INSET,
    getViewport: getStartViewport,
    onChange,
  });

  const eventWidth = Math.max(
    MIN_EVENT_WIDTH,
    Math.min(durationMinutes * pointsPerMinute, trackWidth),
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (TRACK_START_MINUTES - viewport.get().startMinutes) * pointsPerMinute },
    ],
  }));
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: handleX.get() }] }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isPressed.get() ? 1.6 : 1, SPRING) }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        {...getAdjustableProps('Start time', formatMinutesOfDay(startMinutes, display), onStep)}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={[styles.slider, fadeInStyle]}
      >
        <View style={[styles.track, { backgroundColor: colors.surface }]}>
          <Animated.View style={scrollStyle}>
            <BusyBlocks periods={busyPeriods} pointsPerMinute={pointsPerMinute} />
          </Animated.View>
          <Animated.View
            style={[
              styles.event,
              { width: eventWidth, backgroundColor: colors.primary },
              followStyle,
            ]}
          />
        </View>
        <Animated.View aria-hidden style={scrollStyle}>
          <HourLabels pointsPerMinute={pointsPerMinute} />
        </Animated.View>
        <Animated.View testID="start-handle" style={[styles.handle, followStyle]}>
          <Animated.View
            style={[styles.marker, { backgroundColor: colors.onBackground }, markerStyle]}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { overflow: 'hidden', cursor: 'pointer' },
  track: { height: 36, marginVertical: 4, borderRadius: RADIUS.tile, overflow: 'hidden' },
  event: { position: 'absolute', top: 4, bottom: 4, borderRadius: 8 },
  handle: {
    position: 'absolute',
    top: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  marker: { flex: 1, width: 6, borderRadius: 3 },
});
