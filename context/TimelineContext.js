import { createContext, use } from 'react';

export const TimelineContext = createContext(null);

/**
 * Returns what every day and row shares, so that no row holds a query or a mutation of its own:
 * `calendarsById`, `isLargeText`, `vibrate`, `scrollIntoView` and the actions of `useRowActions`.
 */
export function useTimeline() {
  return use(TimelineContext);
}
