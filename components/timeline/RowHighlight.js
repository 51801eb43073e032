import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../context/ThemeProvider';
import { useTimeline } from '../../context/TimelineContext';
import { clearHighlight, useTimelineStore } from '../../store/timelineStore';
import { RADIUS, SPRING, withAlpha } from '../../util/theme/tokens';

const SLIDE_DISTANCE = 28;
const FADE = { duration: 1800, reduceMotion: ReduceMotion.Never };

/** Slides a row that was just saved into view, on a tint that fades away. */
export default function RowHighlight({ rowKey, offsetX }) {
  const { colors } = useTheme();
  const { scrollIntoView } = useTimeline();
  const isListScrolling = useTimelineStore((state) => state.scrollRequest !== null);
  const viewRef = useRef(null);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const scrollToRow = useEffectEvent(() => scrollIntoView(viewRef.current));

  useEffect(() => {
    offsetX.set(-SLIDE_DISTANCE);
    offsetX.set(withSpring(0, SPRING));
    opacity.set(withTiming(0, FADE, () => scheduleOnRN(clearHighlight, rowKey)));
  }, [offsetX, opacity, rowKey]);

  useEffect(() => {
    if (isListScrolling) {
      return undefined;
    }
    // FlashList positions the rows that this one displaced in the next frame.
    const frameId = requestAnimationFrame(scrollToRow);
    return () => cancelAnimationFrame(frameId);
  }, [isListScrolling]);

  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[styles.tint, { backgroundColor: withAlpha(colors.primary, 0.18) }, fadeStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { flex: 1, borderRadius: RADIUS.control },
});
