import fc from 'fast-check';

import {
  DIAL_POSITIONS,
  getNearestEquivalentAngle,
  getNearestValue,
  setUnitValue,
} from '../../../util/draft/dialGeometry';
import { getAdjacentStep } from '../../../util/draft/limits';
import {
  getDurationViewport,
  getMinutesAt,
  getOvershoot,
  getPositionOf,
  getScrollMinutes,
  getStartViewport,
  snapToStep,
} from '../../../util/draft/sliderGeometry';
import { PROPERTY_OPTIONS } from './draftFixtures';

function assertProperty(...args) {
  fc.assert(fc.property(...args), PROPERTY_OPTIONS);
}

function createStepArbitrary(minMinutes, maxMinutes) {
  return fc.integer({ min: minMinutes / 5, max: maxMinutes / 5 }).map((step) => step * 5);
}

describe('clock dial', () => {
  test('has 08 to 19 outside and the other hours inside', () => {
    const outerHours = DIAL_POSITIONS.hour
      .filter((hour) => !hour.isInner)
      .map((hour) => hour.value);
    expect(outerHours).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19]);
  });

  test.each([
    ['hour', 0, -106, 12],
    ['hour', 0, -64, 0],
    ['hour', 130, 0, 15],
    ['hour', -40, 0, 21],
    ['minute', 0, 40, 30],
    ['hour', 3, -4, null],
  ])('resolves the %s at (%i, %i) to %p', (unit, x, y, expected) => {
    expect(getNearestValue(unit, x, y)).toBe(expected);
  });

  test.each(['hour', 'minute'])('forgives a tap 11 pt off a %s on both axes', (unit) => {
    const error = fc.integer({ min: -11, max: 11 });
    assertProperty(fc.constantFrom(...DIAL_POSITIONS[unit]), error, error, (position, dx, dy) => {
      expect(getNearestValue(unit, position.x + dx, position.y + dy)).toBe(position.value);
    });
  });

  test('reaches any start from any other in two taps', () => {
    assertProperty(fc.nat(1439), createStepArbitrary(0, 1435), (from, to) => {
      const afterHour = setUnitValue(from, 'hour', Math.floor(to / 60));
      expect(setUnitValue(afterHour, 'minute', to % 60)).toBe(to);
    });
  });

  test('turns the hand the short way round', () => {
    assertProperty(fc.integer({ min: -2000, max: 2000 }), fc.nat(359), (from, to) => {
      const angle = getNearestEquivalentAngle(from, to);
      expect(Math.abs(angle - from)).toBeLessThanOrEqual(180);
      expect(Math.abs((angle - to) % 360)).toBe(0);
    });
  });
});

describe.each([
  ['start slider', getStartViewport, createStepArbitrary(0, 1435)],
  ['duration slider', getDurationViewport, createStepArbitrary(5, 2875)],
])('%s', (_name, getViewport, minutesArbitrary) => {
  test('reaches the neighbouring steps from rest, at whole-point positions', () => {
    const trackWidths = fc.integer({ min: 160, max: 600 });
    assertProperty(minutesArbitrary, trackWidths, (minutes, trackWidth) => {
      const viewport = getViewport(minutes);
      for (const expected of [minutes - 5, minutes, minutes + 5]) {
        const x = Math.round(getPositionOf(expected, trackWidth, viewport));
        expect(snapToStep(getMinutesAt(x, trackWidth, viewport))).toBe(expected);
      }
    });
  });
});

test('the duration bar spans two hours at first', () => {
  expect(getDurationViewport(60)).toEqual({ startMinutes: 0, spanMinutes: 120 });
});

test('the start time slider stays still until the marker rests near an edge', () => {
  const viewport = getStartViewport(720);
  expect(getStartViewport(780, viewport)).toEqual(viewport);
  expect(getStartViewport(880, viewport).startMinutes).toBe(690);
});

test.each([
  [10, -1],
  [150, 0],
  [290, 1],
])('a finger at %i pt of 300 scrolls in direction %i', (x, expected) => {
  expect(Math.sign(getScrollMinutes(getOvershoot(x, 300, 40), 0, 0.016))).toBe(expected);
});

test.each([
  [45, 1, 50],
  [45, -1, 40],
  [47, 1, 50],
  [47, -1, 45],
])('steps from %i in direction %i to %i', (minutes, direction, expected) => {
  expect(getAdjacentStep(minutes, direction)).toBe(expected);
});
