import { create } from 'zustand';

export const useTimeOverlayStore = create(() => ({ isVisible: false }));

export function showTimeOverlay() {
  useTimeOverlayStore.setState({ isVisible: true });
}
