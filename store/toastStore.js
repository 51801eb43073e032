import { create } from 'zustand';

/**
 * `heightsById` lets floating buttons stay clear of the toasts on screen, and `isTabBarVisible` lets
 * a toast stay clear of the tab bar.
 */
const useToastStore = create(() => ({ heightsById: {}, isTabBarVisible: false }));

export function useIsTabBarVisible() {
  return useToastStore((state) => state.isTabBarVisible);
}

export function setIsTabBarVisible(isTabBarVisible) {
  useToastStore.setState({ isTabBarVisible });
}

/** Returns 0 when no toast is on screen. */
export function useToastHeight() {
  return useToastStore((state) => Math.max(0, ...Object.values(state.heightsById)));
}

export function setToastHeight(toastId, height) {
  useToastStore.setState(({ heightsById }) => ({
    heightsById: { ...heightsById, [toastId]: height },
  }));
}

export function removeToastHeight(toastId) {
  const { [toastId]: removedHeight, ...heightsById } = useToastStore.getState().heightsById;
  useToastStore.setState({ heightsById });
}
