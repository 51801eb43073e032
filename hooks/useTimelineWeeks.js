import { useDisplay } from '../context/DisplayProvider';
import { useTimelineStore } from '../store/timelineStore';
import { getWeekStartKey } from '../util/time/dateKeys';
import { listWeekKeysToLoad } from '../util/timeline/timelineDays';
import useWeeks from './useWeeks';

/** Loads the weeks around the Timeline's scroll position. Returns the result of `useWeeks`. */
export default function useTimelineWeeks(startDateKey) {
  const { weekStart } = useDisplay();
  const toWeekKey = (dateKey) => getWeekStartKey(dateKey ?? startDateKey, weekStart);
  const firstWeekKey = useTimelineStore((state) => toWeekKey(state.firstVisibleDateKey));
  const lastWeekKey = useTimelineStore((state) => toWeekKey(state.lastVisibleDateKey));
  return useWeeks(listWeekKeysToLoad(toWeekKey(startDateKey), firstWeekKey, lastWeekKey));
}
