import { create } from 'zustand';

/** The heights of the toasts on screen by id, so that floating buttons can stay clear of them. */
const useToastStore = create(() => ({ heightsById: {} }));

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
