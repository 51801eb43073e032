import createFakeSensorService from '../../../dev/createFakeSensorService';
import createShakeDetector from '../../../util/shake/createShakeDetector';

const PHASES = Array.from({ length: 20 }, (_, index) => index / 20);
const UPRIGHT_GRAVITY = { x: 0, y: -1, z: 0 };
const REST_SECONDS = 1;

function createSine(amplitudeG, frequencyHz) {
  return (seconds, phase) => amplitudeG * Math.sin(2 * Math.PI * (frequencyHz * seconds + phase));
}

/**
 * A runner is in free fall between steps. Each ground contact is a half sine, scaled so that the
 * mean linear acceleration is zero. `contactRatio` is the share of a step that is spent in contact.
 */
function createRun(stepHz, contactRatio) {
  return (seconds, phase) => {
    const contactProgress = ((stepHz * seconds + phase) % 1) / contactRatio;
    const peakG = Math.PI / (2 * contactRatio);
    return 1 - (contactProgress < 1 ? peakG * Math.sin(Math.PI * contactProgress) : 0);
  };
}

function getBumpAcceleration(seconds, phase) {
  return Math.exp(-seconds / 0.06) * createSine(6, 12)(seconds, phase);
}

/** Returns the times of the shakes in a signal that follows a period of rest. */
function detectShakes({ axis, getAcceleration, durationSeconds, sampleRateHz, phase }) {
  const shakeTimesMs = [];
  let timestampMs;
  const addSample = createShakeDetector(() => shakeTimesMs.push(timestampMs));
  for (let index = 0; index < (REST_SECONDS + durationSeconds) * sampleRateHz; index += 1) {
    timestampMs = (index * 1000) / sampleRateHz;
    const seconds = index / sampleRateHz - REST_SECONDS;
    const linearG = seconds < 0 ? 0 : getAcceleration(seconds, phase);
    addSample({ ...UPRIGHT_GRAVITY, [axis]: UPRIGHT_GRAVITY[axis] + linearG, timestampMs });
  }
  return shakeTimesMs;
}

describe.each([25, 50])('at %i Hz', (sampleRateHz) => {
  function getShakeCounts(signal) {
    return new Set(PHASES.map((phase) => detectShakes({ ...signal, sampleRateHz, phase }).length));
  }

  test.each([
    ['sideways', 'x', createSine(2, 4)],
    ['vertical', 'y', createSine(2, 4)],
    ['back-and-forth', 'z', createSine(2, 4)],
    ['slow', 'x', createSine(1.8, 2.5)],
    ['vigorous', 'x', createSine(4, 7)],
  ])('detects a %s shake once', (_, axis, getAcceleration) => {
    expect(getShakeCounts({ axis, getAcceleration, durationSeconds: 1 })).toEqual(new Set([1]));
  });

  test.each([
    ['walking', 'y', createSine(0.6, 2)],
    ['jogging', 'y', createRun(2.6, 0.7)],
    ['sprinting', 'y', createRun(3.5, 0.45)],
    ['a bump', 'z', getBumpAcceleration],
    ['a swinging arm', 'x', createSine(1.6, 1)],
    ['the vibration of a vehicle', 'z', createSine(0.8, 11)],
    ['turning the phone over', 'y', (seconds) => Math.min(seconds * 8, 2)],
  ])('ignores %s', (_, axis, getAcceleration) => {
    expect(getShakeCounts({ axis, getAcceleration, durationSeconds: 10 })).toEqual(new Set([0]));
  });

  test('reports a continuous shake at most once per 1.5 s', () => {
    const signal = { axis: 'x', getAcceleration: createSine(2.5, 4), durationSeconds: 4.5 };
    const [firstMs, secondMs, thirdMs] = detectShakes({ ...signal, sampleRateHz, phase: 0 });
    expect(secondMs - firstMs).toBeGreaterThanOrEqual(1500);
    expect(thirdMs - secondMs).toBeGreaterThanOrEqual(1500);
  });
});

test('detects two immediate shakes of the fake sensor as one', () => {
  const { service, controls } = createFakeSensorService();
  const onShake = jest.fn();
  service.subscribeToAccelerometer(createShakeDetector(onShake));
  controls.emitShake();
  expect(onShake).toHaveBeenCalledTimes(1);
  controls.emitShake();
  expect(onShake).toHaveBeenCalledTimes(1);
});
