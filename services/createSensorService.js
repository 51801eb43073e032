import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import ProximitySensor from '../modules/proximity-sensor';
import { SAMPLE_INTERVAL_MS } from '../util/shake/createShakeDetector';
import { MS_PER_SECOND } from '../util/time/units';

/**
 * @typedef {object} SensorService Each `subscribe` function returns its unsubscribe function.
 * @property {(listener: (sample: AccelerometerSample) => void) => () => void}
 *   subscribeToAccelerometer
 * @property {(listener: (isNear: boolean) => void) => () => void} subscribeToProximity
 * @property {boolean} isScreenBlankedWhenNear Whether the system turns the display off while the
 *   proximity sensor reads near.
 *
 * @returns {SensorService}
 */
export default function createSensorService() {
  return {
    subscribeToAccelerometer(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
        listener({ x, y, z, timestampMs: timestamp * MS_PER_SECOND }),
      );
      return () => subscription.remove();
    },

    subscribeToProximity(listener) {
      const subscription = ProximitySensor.addListener('onProximityChange', ({ isNear }) =>
        listener(isNear),
      );
      return () => subscription.remove();
    },

    isScreenBlankedWhenNear: Platform.OS === 'ios',
  };
}
