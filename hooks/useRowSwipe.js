import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTimeline } from '../context/TimelineContext';
import { collapseRow, expandRow, isRowExpanded, startRowDrag } from '../store/rowExpansionStore';
import { SPRING } from '../util/theme/tokens';

/** The horizontal travel that takes a row from closed to open. */
const EXPANSION_DISTANCE = 90;
const ACTIVATION_DISTANCE = 10;
const MAX_LINE_OFFSET = 14;

/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.12;

/**
 * The swipe that expands and collapses a row. `progress` runs from 0 (closed) to 1 (open), and
 * `offsetX` nudges the row's first line along with the finger.
 */
export default function useRowSwipe(rowKey) {
  const { vibrate } = useTimeline();
  const progress = useSharedValue(0);
  const startProgress = useSharedValue(0);
  const offsetX = useSharedValue(0);
  const isSwipe = useSharedValue(false);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function endDrag(shouldExpand) {
    if (shouldExpand !== isRowExpanded(rowKey)) {
      vibrate('expand');
    }
    (shouldExpand ? expandRow : collapseRow)(rowKey);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => isSwipe.set(false))
    .onStart(() => {
      isSwipe.set(true);
      startProgress.set(progress.get());
      scheduleOnRN(startRowDrag, rowKey);
    })
    .onUpdate(({ translationX }) => {
      progress.set(clamp(startProgress.get() + translationX / EXPANSION_DISTANCE, 0, 1));
      offsetX.set(MAX_LINE_OFFSET * Math.tanh(translationX / EXPANSION_DISTANCE));
    })
    .onEnd(({ velocityX }) => {
      offsetX.set(withSpring(0, SPRING));
      const projectedProgress =
        progress.get() + (velocityX * PROJECTION_SECONDS) / EXPANSION_DISTANCE;
      scheduleOnRN(endDrag, projectedProgress >= 0.5);
    });

  // A mouse or trackpad sends a click at the end of a drag, which must not count as a press.
  return { gesture, progress, offsetX, lineStyle, hasSwiped: () => isSwipe.get() };
}
