import { create } from 'zustand';

const VISIBLE_DURATION_MS = 3000;

export const useTimeOverlayStore = create(() => ({ isVisible: false }));

/** The pending show or hide. Each function below replaces it. */
let timeoutId;

export function hideTimeOverlay() {
  clearTimeout(timeoutId);
  useTimeOverlayStore.setState({ isVisible: false });
}

/** Shows the overlay until `hideTimeOverlay` is called or `VISIBLE_DURATION_MS` has passed. */
export function showTimeOverlay() {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(hideTimeOverlay, VISIBLE_DURATION_MS);
  useTimeOverlayStore.setState({ isVisible: true });
}

/** Shows the overlay after `delayMs`, unless `hideTimeOverlay` is called first. */
export function scheduleTimeOverlay(delayMs) {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(showTimeOverlay, delayMs);
}
