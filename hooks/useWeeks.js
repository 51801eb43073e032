import { useQueries, useQueryClient } from '@tanstack/react-query';

import { useDisplay } from '../context/DisplayProvider';
import { useServices } from '../context/ServicesProvider';
import { getWeekQueryOptions } from './calendarQueries';
import { useVisibleCalendars } from './useCalendars';

function combineWeeks(results) {
  const weeks = results.flatMap(({ data }) => data ?? []);
  return {
    entriesByDate: Object.assign({}, ...weeks.map((week) => week.entriesByDate)),
    failedCalendarIds: [...new Set(weeks.flatMap((week) => week.failedCalendarIds))],
    hasError: results.some(({ isError }) => isError),
  };
}

/**
 * Loads the visible calendars' events in the weeks that start on `weekStartKeys`.
 * `entriesByDate` lacks the days of a week until that week has loaded.
 */
export default function useWeeks(weekStartKeys) {
  const queryClient = useQueryClient();
  const { calendar } = useServices();
  const { timeZone } = useDisplay();
  const calendarIds = useVisibleCalendars()?.map(({ id }) => id);
  return useQueries({
    queries: weekStartKeys.map((weekStartKey) =>
      getWeekQueryOptions(queryClient, calendar, { weekStartKey, calendarIds, timeZone }),
    ),
    combine: combineWeeks,
  });
}
