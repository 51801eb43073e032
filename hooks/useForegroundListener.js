import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener(backgroundDurationMs)` each time the app becomes active. */
export default function useForegroundListener(listener) {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    let backgroundStartMs = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundStartMs = Date.now();
      } else if (state === 'active') {
        callListener(backgroundStartMs === null ? 0 : Date.now() - backgroundStartMs);
        backgroundStartMs = null;
      }
    });
    return () => subscription.remove();
  }, []);
}
