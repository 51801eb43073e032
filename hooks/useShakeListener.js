import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesProvider';
import createShakeDetector from '../util/shake/createShakeDetector';
import useIsScreenActive from './useIsScreenActive';

/** Calls `listener` for each shake. The accelerometer runs only while the screen is active. */
export default function useShakeListener(listener) {
  const { sensors } = useServices();
  const isScreenActive = useIsScreenActive();
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    if (isScreenActive) {
      return sensors.subscribeToAccelerometer(createShakeDetector(() => callListener()));
    }
  }, [sensors, isScreenActive]);
}
