import { createContext, use } from 'react';

export const TimelineContext = createContext(null);
export const TimelineDataContext = createContext(null);

/**
 * Returns what every day and row shares, so that no row holds a query or a mutation of its own:
 * `calendarsById`, `isLargeText`, `vibrate`, `scrollIntoView` and the actions of `useRowActions`.
 */
export function useTimeline() {
  return use(TimelineContext);
}

/** Returns `entriesByDate` of the loaded weeks and `isWeekEmpty`. It changes during a scroll. */
export function useTimelineData() {
  return use(TimelineDataContext);
}
