import { useDeferredValue } from 'react';

import { useDisplay } from '../context/DisplayProvider';
import { useTimelineStore } from '../store/timelineStore';
import { getWeekStartKey } from '../util/time/dateKeys';
import { listWeekKeysToLoad } from '../util/timeline/timelineDays';
import useDayEntries from './useDayEntries';
import useWeeks from './useWeeks';

/** Loads the weeks around the Timeline's scroll position. Returns the result of `useWeeks`. */
export default function useTimelineWeeks(startDateKey) {
  const { weekStart } = useDisplay();
  const toWeekKey = (dateKey) => getWeekStartKey(dateKey ?? startDateKey, weekStart);
  const firstWeekKey = useTimelineStore((state) => toWeekKey(state.firstVisibleDateKey));
  const lastWeekKey = useTimelineStore((state) => toWeekKey(state.lastVisibleDateKey));
  const weekKeys = listWeekKeysToLoad(toWeekKey(startDateKey), firstWeekKey, lastWeekKey);
  // The other weeks wait until the first is drawn, so that they cannot delay Today.
  const isFirstWeekDrawn = useDeferredValue(useDayEntries(startDateKey) !== undefined);
  return useWeeks(isFirstWeekDrawn ? weekKeys : weekKeys.slice(0, 1));
}
