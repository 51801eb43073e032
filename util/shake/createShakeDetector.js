/**
 * A shake is several strong accelerations in alternating directions along one axis. Walking and
 * running are strong in one direction only, and a bump is over after one or two reversals.
 *
 * @typedef {object} AccelerometerSample Acceleration in g, gravity included.
 * @property {number} x
 * @property {number} y
 * @property {number} z
 * @property {number} timestampMs From a monotonic clock.
 */

/** The detector needs a sampling rate of at least 25 Hz. */
export const SAMPLE_INTERVAL_MS = 20;

const GRAVITY_TIME_CONSTANT_MS = 500;
const PEAK_THRESHOLD_G = 1.3;
const REQUIRED_PEAK_COUNT = 4;
const PEAK_WINDOW_MS = 1000;
const DEBOUNCE_MS = 1500;

/** Returns a function that takes each reading of one axis and returns whether it ends a shake. */
function createAxisDetector() {
  let gravityG = 0;
  let previousTimestampMs = -Infinity;
  let peaks = [];

  return (accelerationG, timestampMs) => {
    const weight = 1 - Math.exp((previousTimestampMs - timestampMs) / GRAVITY_TIME_CONSTANT_MS);
    previousTimestampMs = timestampMs;
    gravityG += weight * (accelerationG - gravityG);

    const linearG = accelerationG - gravityG;
    if (Math.abs(linearG) < PEAK_THRESHOLD_G) {
      return false;
    }
    peaks = peaks.filter((peak) => timestampMs - peak.timestampMs <= PEAK_WINDOW_MS);
    const direction = Math.sign(linearG);
    if (direction === peaks.at(-1)?.direction) {
      return false;
    }
    peaks.push({ direction, timestampMs });
    return peaks.length >= REQUIRED_PEAK_COUNT;
  };
}

/**
 * Returns a listener for accelerometer samples. It calls `onShake` at most once per `DEBOUNCE_MS`.
 *
 * @returns {(sample: AccelerometerSample) => void}
 */
export default function createShakeDetector(onShake) {
  const detectOnX = createAxisDetector();
  const detectOnY = createAxisDetector();
  const detectOnZ = createAxisDetector();
  let lastShakeMs = -Infinity;

  return ({ x, y, z, timestampMs }) => {
    // Every axis must receive every sample, so the calls cannot short-circuit.
    const results = [
      detectOnX(x, timestampMs),
      detectOnY(y, timestampMs),
      detectOnZ(z, timestampMs),
    ];
    if (results.includes(true) && timestampMs - lastShakeMs >= DEBOUNCE_MS) {
      lastShakeMs = timestampMs;
      onShake();
    }
  };
}
