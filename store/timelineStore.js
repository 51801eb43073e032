import { create } from 'zustand';

import { countDaysBetween } from '../util/time/dateKeys';
import { DAYS_PER_WEEK } from '../util/time/units';

/** A jump within this many days of the list's start scrolls. A longer one re-anchors the list. */
export const SCROLL_RANGE_DAYS = 6 * DAYS_PER_WEEK;

export const useTimelineStore = create(() => ({
  /** The first day of the list; null for today. */
  anchorDateKey: null,
  /** The days on screen; null until the list has reported them. */
  firstVisibleDateKey: null,
  lastVisibleDateKey: null,
  /** `{ dateKey }` of the latest day to scroll to. A new object requests a new scroll. */
  scrollRequest: null,
  /** The `DayDetail` of each day whose default the user has changed, by date key. */
  dayDetailByDate: {},
  /** The event that was just written, until the focused Timeline has gone to its day. */
  revealedEvent: null,
  /** The row that is playing its entrance animation. */
  highlightedRowKey: null,
}));

/** Makes the Timeline show the row of `event`, a `CalendarEvent` that was just written. */
export function revealEvent(event) {
  useTimelineStore.setState({ revealedEvent: event });
}

export function highlightRow(rowKey) {
  useTimelineStore.setState({ revealedEvent: null, highlightedRowKey: rowKey });
}

export function clearHighlight(rowKey) {
  if (useTimelineStore.getState().highlightedRowKey === rowKey) {
    useTimelineStore.setState({ highlightedRowKey: null });
  }
}

export function setVisibleDates(firstVisibleDateKey, lastVisibleDateKey) {
  useTimelineStore.setState({ firstVisibleDateKey, lastVisibleDateKey });
}

/** @param {import('../util/timeline/selectDayEntries').DayDetail} dayDetail */
export function setDayDetail(dateKey, dayDetail) {
  useTimelineStore.setState(({ dayDetailByDate }) => ({
    dayDetailByDate: { ...dayDetailByDate, [dateKey]: dayDetail },
  }));
}

/** Brings `dateKey` to the top of the Timeline. */
export function jumpToDate(dateKey, todayKey) {
  const dayOffset = countDaysBetween(todayKey, dateKey);
  const anchorDateKey = dayOffset >= 0 && dayOffset < SCROLL_RANGE_DAYS ? null : dateKey;
  const isSameList = anchorDateKey === useTimelineStore.getState().anchorDateKey;
  useTimelineStore.setState({
    anchorDateKey,
    scrollRequest: { dateKey },
    ...(!isSameList && { firstVisibleDateKey: dateKey, lastVisibleDateKey: dateKey }),
  });
}

export function clearScrollRequest() {
  useTimelineStore.setState({ scrollRequest: null });
}

export function resetTimeline() {
  useTimelineStore.setState(useTimelineStore.getInitialState());
}
