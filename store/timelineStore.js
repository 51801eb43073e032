import { create } from 'zustand';

export const useTimelineStore = create(() => ({
  /** The event that the Timeline should scroll to and highlight next. */
  revealedEvent: null,
}));

/** Makes the Timeline show the row of `event`, a `CalendarEvent` that was just written. */
export function revealEvent(event) {
  useTimelineStore.setState({ revealedEvent: event });
}
