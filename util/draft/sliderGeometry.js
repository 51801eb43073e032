/**
 * The start and duration sliders each show a viewport onto a longer range of minutes. The viewport
 * is at most six hours, which keeps every 5-minute step wide enough for a finger.
 * The functions are worklets, because drags run on the UI thread.
 *
 * @typedef {{ startMinutes: number, spanMinutes: number }} Viewport
 */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';
import { STEP_MINUTES } from './limits';

export const MAX_SPAN_MINUTES = 6 * MINUTES_PER_HOUR;
const MIN_DURATION_SPAN_MINUTES = 2 * MINUTES_PER_HOUR;
const MIN_DURATION_HEADROOM_MINUTES = 15;

/** The start time slider extends past both midnights, so that the marker never sits on its edge. */
export const TRACK_START_MINUTES = -30;
export const TRACK_END_MINUTES = MINUTES_PER_DAY + 90;
/** A resting marker outside these fractions of the slider's width is centred again. */
const MIN_RESTING_FRACTION = 0.2;
const MAX_RESTING_FRACTION = 0.75;

/** Auto-scroll speed in minutes per second, per point of overshoot. It grows during a hold. */
const SCROLL_SPEED_PER_POINT = 3;
const MAX_OVERSHOOT_POINTS = 40;
const MAX_SCROLL_ACCELERATION = 4;

export function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function snapToStep(minutes) {
  'worklet';
  return Math.floor(minutes / STEP_MINUTES + 0.5) * STEP_MINUTES;
}

/**
 * Returns the resting viewport of the start time slider, which stays near the optional `current` one while
 * the marker fits that. It starts at a half hour, so that no hour label is cut by an edge.
 */
export function getStartViewport(startMinutes, current) {
  'worklet';
  const fraction = current ? (startMinutes - current.startMinutes) / MAX_SPAN_MINUTES : -1;
  const isMarkerInView = fraction >= MIN_RESTING_FRACTION && fraction <= MAX_RESTING_FRACTION;
  const leftMinutes = isMarkerInView ? current.startMinutes : startMinutes - MAX_SPAN_MINUTES / 2;
  const alignedMinutes = (Math.floor(leftMinutes / MINUTES_PER_HOUR) + 0.5) * MINUTES_PER_HOUR;
  return {
    startMinutes: clamp(alignedMinutes, TRACK_START_MINUTES, TRACK_END_MINUTES - MAX_SPAN_MINUTES),
    spanMinutes: MAX_SPAN_MINUTES,
  };
}

/** Returns the resting viewport of the duration bar, which always leaves room to grow. */
export function getDurationViewport(durationMinutes) {
  'worklet';
  const hourCount = Math.ceil((durationMinutes + MIN_DURATION_HEADROOM_MINUTES) / MINUTES_PER_HOUR);
  return {
    startMinutes: Math.max(0, durationMinutes + MINUTES_PER_HOUR - MAX_SPAN_MINUTES),
    spanMinutes: clamp(hourCount * MINUTES_PER_HOUR, MIN_DURATION_SPAN_MINUTES, MAX_SPAN_MINUTES),
  };
}

/** Returns the unsnapped minutes at `x` points along a track of `trackWidth` points. */
export function getMinutesAt(x, trackWidth, viewport) {
  'worklet';
  return viewport.startMinutes + clamp(x / trackWidth, 0, 1) * viewport.spanMinutes;
}

/** The inverse of `getMinutesAt`. */
export function getPositionOf(minutes, trackWidth, viewport) {
  'worklet';
  return clamp((minutes - viewport.startMinutes) / viewport.spanMinutes, 0, 1) * trackWidth;
}

/**
 * Returns how far `x` is inside a scroll zone, in points: negative at the left end, 0 outside both.
 * The zones begin `edgeInset` points inside the track, or outside it when that is negative.
 */
export function getOvershoot(x, trackWidth, edgeInset) {
  'worklet';
  return x - clamp(x, edgeInset, trackWidth - edgeInset);
}

/** Returns the minutes by which the viewport moves in one frame. */
export function getScrollMinutes(overshoot, heldSeconds, frameSeconds) {
  'worklet';
  const points = clamp(overshoot, -MAX_OVERSHOOT_POINTS, MAX_OVERSHOOT_POINTS);
  const acceleration = Math.min(1 + heldSeconds, MAX_SCROLL_ACCELERATION);
  return points * SCROLL_SPEED_PER_POINT * acceleration * frameSeconds;
}
