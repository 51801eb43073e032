import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesProvider';
import { useSetting } from '../store/settingsStore';
import useIsScreenActive from './useIsScreenActive';

/**
 * Calls `listener(isNear)` when the proximity reading changes; the initial state counts as far.
 * The sensor runs only while the screen is active and the `proximityOn` setting is on.
 */
export default function useProximityListener(listener) {
  const { sensors } = useServices();
  const isScreenActive = useIsScreenActive();
  const isEnabled = useSetting('proximityOn') && isScreenActive;
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    if (isEnabled) {
      let wasNear = false;
      return sensors.subscribeToProximity((isNear) => {
        if (isNear !== wasNear) {
          wasNear = isNear;
          callListener(isNear);
        }
      });
    }
  }, [sensors, isEnabled]);
}
