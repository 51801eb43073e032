import { SAMPLE_INTERVAL_MS } from '../util/shake/createShakeDetector';

const SHAKE_PERIOD_MS = 160;
const SHAKE_DURATION_MS = 2.5 * SHAKE_PERIOD_MS;
const SHAKE_AMPLITUDE_G = 2.5;

/** Returns the samples of an upright phone that is shaken sideways from `startMs`. */
function createShakeSamples(startMs) {
  return Array.from({ length: SHAKE_DURATION_MS / SAMPLE_INTERVAL_MS + 1 }, (_, index) => {
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    const x = SHAKE_AMPLITUDE_G * Math.sin((2 * Math.PI * elapsedMs) / SHAKE_PERIOD_MS);
    return { x, y: -1, z: 0, timestampMs: startMs + elapsedMs };
  });
}

function createSubscribe(listeners) {
  return (listener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
}

/** A `SensorService` whose readings come from `controls`. It behaves as on Android by default. */
export default function createFakeSensorService({ isScreenBlankedWhenNear = false } = {}) {
  const accelerometerListeners = new Set();
  const proximityListeners = new Set();
  let lastSampleMs = 0;

  return {
    service: {
      subscribeToAccelerometer: createSubscribe(accelerometerListeners),
      subscribeToProximity: createSubscribe(proximityListeners),
      isScreenBlankedWhenNear,
    },
    controls: {
      emitShake() {
        // The samples are delivered at once, so a previous shake can end after the current time.
        for (const sample of createShakeSamples(Math.max(performance.now(), lastSampleMs))) {
          lastSampleMs = sample.timestampMs;
          accelerometerListeners.forEach((listener) => listener(sample));
        }
      },
      setProximity(isNear) {
        proximityListeners.forEach((listener) => listener(isNear));
      },
      getSensorSubscriptionCount: () => accelerometerListeners.size + proximityListeners.size,
    },
  };
}
