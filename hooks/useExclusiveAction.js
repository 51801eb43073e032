import { useRef } from 'react';

/** Wraps the async `action` so that a call during a running one does nothing and returns undefined. */
export default function useExclusiveAction(action) {
  const isRunning = useRef(false);
  return async (...parameters) => {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    return action(...parameters).finally(() => {
      isRunning.current = false;
    });
  };
}
