import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../context/ServicesProvider';
import { useSheets } from '../../context/SheetContext';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import useProximityListener from '../../hooks/useProximityListener';
import {
  hideTimeOverlay,
  scheduleTimeOverlay,
  showTimeOverlay,
} from '../../store/timeOverlayStore';

/** A shorter touch or near reading is taken as accidental. */
const ACTIVATION_DELAY_MS = 300;

/** Two resting fingers drift further than the default of 10 pt. */
const MAX_FINGER_DRIFT = 40;

/** Shows the time overlay for the proximity sensor and for a two-finger long press on `children`. */
export default function TimeOverlayTrigger({ children }) {
  const { sensors } = useServices();
  const { isSheetOpen } = useSheets();
  const isScreenActive = useIsScreenActive();

  useProximityListener((isNear) => {
    // Where the system blanks the screen under the hand, the time appears once the hand lifts.
    const isTriggered = sensors.isScreenBlankedWhenNear ? !isNear : isNear;
    // A sheet is a native layer above the overlay and would cover part of it.
    if (!isTriggered || isSheetOpen()) {
      hideTimeOverlay();
    } else if (isNear) {
      scheduleTimeOverlay(ACTIVATION_DELAY_MS);
    } else {
      showTimeOverlay();
    }
  });

  // The far reading does not arrive once the sensor has stopped, so the cleanup hides the overlay.
  useEffect(() => hideTimeOverlay, [isScreenActive]);

  const longPress = Gesture.LongPress()
    .numberOfPointers(2)
    .minDuration(ACTIVATION_DELAY_MS)
    .maxDistance(MAX_FINGER_DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(showTimeOverlay)
    .onEnd(hideTimeOverlay);

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
