import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clamp,
  getMinutesAt,
  getOvershoot,
  getPositionOf,
  getScrollMinutes,
  snapToStep,
} from '../../util/draft/sliderGeometry';
import { SPRING } from '../../util/theme/tokens';
import { MS_PER_SECOND } from '../../util/time/units';

/** A drag that is vertical before it is horizontal scrolls the page instead. */
const ACTIVE_OFFSET_X = [-3, 3];
const FAIL_OFFSET_Y = [-12, 12];
const FADE_IN = { duration: 120 };

/**
 * Drags a value in minutes along a track, on the UI thread. The viewport scrolls while the handle
 * is held near an end. `onChange` is called once for each 5-minute step that the drag reaches.
 *
 * @param {number} options.minScrollMinutes The least minutes that the viewport can show.
 * @param {number} options.maxScrollMinutes The most minutes that the viewport can show.
 * @param {number} options.edgeInset See `getOvershoot`.
 * @param {Function} options.getViewport A worklet that returns the resting viewport for a value.
 */
export default function useSliderDrag({
  testID,
  valueMinutes,
  minMinutes,
  maxMinutes,
  minScrollMinutes,
  maxScrollMinutes,
  trackWidth,
  edgeInset,
  getViewport,
  onChange,
}) {
  const restingMinutes = useSharedValue(valueMinutes);
  const handleMinutes = useSharedValue(valueMinutes);
  const viewport = useSharedValue(getViewport(valueMinutes));
  const isPressed = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const touchDownX = useSharedValue(0);
  const grabOffsetX = useSharedValue(0);
  const dragX = useSharedValue(0);
  const reportedMinutes = useSharedValue(valueMinutes);
  const heldSeconds = useSharedValue(0);

  useEffect(() => {
    restingMinutes.set(valueMinutes);
  }, [restingMinutes, valueMinutes]);

  useAnimatedReaction(
    () => (isDragging.get() ? null : restingMinutes.get()),
    (minutes) => {
      if (minutes !== null) {
        handleMinutes.set(withSpring(minutes, SPRING));
        viewport.set(withSpring(getViewport(minutes, viewport.get()), SPRING));
      }
    },
  );

  const followDrag = () => {
    'worklet';
    const minutes = getMinutesAt(dragX.get(), trackWidth, viewport.get());
    handleMinutes.set(clamp(minutes, minMinutes, maxMinutes));
    const stepMinutes = snapToStep(handleMinutes.get());
    if (stepMinutes !== reportedMinutes.get()) {
      reportedMinutes.set(stepMinutes);
      restingMinutes.set(stepMinutes);
      scheduleOnRN(onChange, stepMinutes);
    }
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const overshoot = isDragging.get() ? getOvershoot(dragX.get(), trackWidth, edgeInset) : 0;
    if (overshoot === 0) {
      heldSeconds.set(0);
      return;
    }
    const frameSeconds = (timeSincePreviousFrame ?? 0) / MS_PER_SECOND;
    heldSeconds.set(heldSeconds.get() + frameSeconds);
    const { startMinutes, spanMinutes } = viewport.get();
    const nextMinutes = startMinutes + getScrollMinutes(overshoot, heldSeconds.get(), frameSeconds);
    const maxStartMinutes = Math.max(startMinutes, maxScrollMinutes - spanMinutes);
    viewport.set({
      startMinutes: clamp(nextMinutes, minScrollMinutes, maxStartMinutes),
      spanMinutes,
    });
    followDrag();
  }, false);
  const setAutoScrollActive = autoScroll.setActive;

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(ACTIVE_OFFSET_X)
    .failOffsetY(FAIL_OFFSET_Y)
    .onBegin(({ x }) => {
      isPressed.set(true);
      touchDownX.set(x);
    })
    .onStart(({ x }) => {
      // A stored value can be out of range, and a spring can still be on its way to rest.
      const minutes = clamp(restingMinutes.get(), minMinutes, maxMinutes);
      viewport.set(getViewport(minutes, viewport.get()));
      grabOffsetX.set(getPositionOf(minutes, trackWidth, viewport.get()) - touchDownX.get());
      reportedMinutes.set(restingMinutes.get());
      isDragging.set(true);
      dragX.set(x + grabOffsetX.get());
      followDrag();
      scheduleOnRN(setAutoScrollActive, true);
    })
    .onUpdate(({ x }) => {
      dragX.set(x + grabOffsetX.get());
      followDrag();
    })
    .onFinalize(() => {
      isPressed.set(false);
      isDragging.set(false);
      scheduleOnRN(setAutoScrollActive, false);
    });

  const handleX = useDerivedValue(() =>
    getPositionOf(handleMinutes.get(), trackWidth, viewport.get()),
  );

  // Animated, because the positions follow a new `trackWidth` a few frames after React's commit.
  const fadeInStyle = useAnimatedStyle(() => ({
    opacity: withTiming(trackWidth > 0 ? 1 : 0, FADE_IN),
  }));

  return { gesture, handleX, viewport, isPressed, fadeInStyle };
}
