/** The query client, and every query key and invalidation for the calendar store. */
import { QueryCache, QueryClient } from '@tanstack/react-query';

import { addDays } from '../util/time/dateKeys';
import { DAYS_PER_WEEK } from '../util/time/units';
import groupEventsByDay from '../util/timeline/groupEventsByDay';

/** Weeks that no screen shows are dropped beyond this count, oldest load first. */
const MAX_INACTIVE_WEEK_COUNT = 16;

export const queryKeys = {
  permission: ['permission'],
  /** The prefix of every query that reads calendar data. */
  calendarData: ['calendarData'],
  calendars: ['calendarData', 'calendars'],
  weeks: ['calendarData', 'weeks'],
  week: (query) => ['calendarData', 'weeks', query],
  searchIndex: (query) => ['calendarData', 'searchIndex', query],
  eventDetails: (eventKey, timeZone) => ['calendarData', 'eventDetails', eventKey, timeZone],
};

export function invalidatePermission(queryClient) {
  return queryClient.invalidateQueries({ queryKey: queryKeys.permission });
}

/** Reloads everything on screen. Queries keep their data until the new data arrives. */
export async function invalidateCalendarData(queryClient) {
  // Invalidation alone keeps a first load that is in flight, whose result predates the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.calendarData });
  await queryClient.invalidateQueries({ queryKey: queryKeys.calendarData });
}

/** Like `invalidateCalendarData`, but keeps the loads in flight, for when no change is known. */
export function refreshCalendarData(queryClient) {
  return queryClient.invalidateQueries(
    { queryKey: queryKeys.calendarData },
    { cancelRefetch: false },
  );
}

function removeOldWeeks(queryCache) {
  queryCache
    .findAll({ queryKey: queryKeys.weeks, type: 'inactive' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_INACTIVE_WEEK_COUNT)
    .forEach((query) => queryCache.remove(query));
}

export function createQueryClient() {
  const queryCache = new QueryCache({
    onSuccess: () => removeOldWeeks(queryCache),
    onError: (error) => {
      if (error.code === 'permission') {
        invalidatePermission(queryClient);
      }
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // The store is local, so data goes stale only through invalidation.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** Options of the query for `{ entriesByDate, failedCalendarIds }` of one week. */
export function getWeekQueryOptions(
  queryClient,
  calendarStore,
  { weekStartKey, calendarIds, timeZone },
) {
  const query = {
    calendarIds,
    startDateKey: weekStartKey,
    endDateKey: addDays(weekStartKey, DAYS_PER_WEEK),
    timeZone,
  };
  return {
    queryKey: queryKeys.week(query),
    enabled: calendarIds !== undefined,
    // A calendar that appears or disappears changes the key. The week's old rows stay meanwhile.
    placeholderData: () =>
      queryClient
        .getQueriesData({ queryKey: queryKeys.week({ startDateKey: weekStartKey, timeZone }) })
        .findLast(([, data]) => data)?.[1],
    async queryFn() {
      const { events, failedCalendarIds } = await calendarStore.listEvents(query);
      return { entriesByDate: groupEventsByDay(events, query), failedCalendarIds };
    },
  };
}
