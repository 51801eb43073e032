import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { updateClock, useClockStore } from '../store/clockStore';
import { MS_PER_MINUTE } from '../util/time/units';
import useForegroundListener from './useForegroundListener';

/**
 * Updates the clock store at each full minute and on foreground. It re-reads the locale each time,
 * because Android sends no event when the zone or the 24-hour switch changes.
 */
export default function useClockTicker() {
  const { locale } = useServices();
  useForegroundListener(() => updateClock(locale.getDeviceLocale()));

  useEffect(() => {
    let timeoutId;
    function scheduleTick() {
      clearTimeout(timeoutId);
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timeoutId = setTimeout(() => updateClock(locale.getDeviceLocale()), delayMs);
    }
    scheduleTick();
    const unsubscribe = useClockStore.subscribe(scheduleTick);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [locale]);
}
