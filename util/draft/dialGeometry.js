/** Positions on the clock dial, in points from its centre; y grows downwards. */
import { MINUTES_PER_HOUR } from '../time/units';
import { STEP_MINUTES } from './limits';

export const DIAL_SIZE = 260;
export const INNER_DISC_SIZE = 168;
export const OUTER_RADIUS = 106;
export const INNER_RADIUS = 64;

const FULL_TURN_DEGREES = 360;
const HOURS_PER_TURN = 12;
const FIRST_OUTER_HOUR = 8;
/** A tap this close to the centre is equally near to every position. */
const DEAD_ZONE_RADIUS = 20;

/**
 * @param {'hour' | 'minute'} unit
 * @returns {{ angleDegrees: number, radius: number }} Clockwise from the top.
 */
export function getPolarPosition(unit, value) {
  if (unit === 'minute') {
    return { angleDegrees: (value / MINUTES_PER_HOUR) * FULL_TURN_DEGREES, radius: OUTER_RADIUS };
  }
  const isOuter = value >= FIRST_OUTER_HOUR && value < FIRST_OUTER_HOUR + HOURS_PER_TURN;
  return {
    angleDegrees: ((value % HOURS_PER_TURN) / HOURS_PER_TURN) * FULL_TURN_DEGREES,
    radius: isOuter ? OUTER_RADIUS : INNER_RADIUS,
  };
}

function createPositions(unit, count, step) {
  return Array.from({ length: count }, (_, index) => {
    const value = index * step;
    const { angleDegrees, radius } = getPolarPosition(unit, value);
    const angleRadians = (angleDegrees / FULL_TURN_DEGREES) * 2 * Math.PI;
    const [x, y] = [radius * Math.sin(angleRadians), -radius * Math.cos(angleRadians)];
    return { value, x, y, isInner: radius === INNER_RADIUS };
  });
}

export const DIAL_POSITIONS = {
  hour: createPositions('hour', 2 * HOURS_PER_TURN, 1),
  minute: createPositions('minute', MINUTES_PER_HOUR / STEP_MINUTES, STEP_MINUTES),
};

/** Returns the hour or minute nearest to the point, or null at the centre. */
export function getNearestValue(unit, x, y) {
  if (Math.hypot(x, y) < DEAD_ZONE_RADIUS) {
    return null;
  }
  const getDistance = (position) => Math.hypot(position.x - x, position.y - y);
  return DIAL_POSITIONS[unit].reduce((nearest, position) =>
    getDistance(position) < getDistance(nearest) ? position : nearest,
  ).value;
}

/** Returns the angle that equals `toDegrees` modulo a full turn and is nearest to `fromDegrees`. */
export function getNearestEquivalentAngle(fromDegrees, toDegrees) {
  return toDegrees + Math.round((fromDegrees - toDegrees) / FULL_TURN_DEGREES) * FULL_TURN_DEGREES;
}

/** Returns the hour or the minute of `startMinutes`. */
export function getUnitValue(startMinutes, unit) {
  return unit === 'hour'
    ? Math.floor(startMinutes / MINUTES_PER_HOUR)
    : startMinutes % MINUTES_PER_HOUR;
}

/** Returns `startMinutes` with its hour or its minute replaced by `value`. */
export function setUnitValue(startMinutes, unit, value) {
  const difference = value - getUnitValue(startMinutes, unit);
  return startMinutes + difference * (unit === 'hour' ? MINUTES_PER_HOUR : 1);
}
