import { useInfiniteQuery, useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDisplay } from '../context/DisplayProvider';
import { useServices } from '../context/ServicesProvider';
import { getNowMs } from '../store/clockStore';
import { createSearchPage } from '../util/search/searchEvents';
import { getCoveredDates, listSearchRanges } from '../util/search/searchRanges';
import { queryKeys } from './calendarQueries';
import { useVisibleCalendars } from './useCalendars';

const NO_PAGES = [];

/** Loads the searchable events of the visible calendars, one range at a time, pausing for writes. */
export default function useSearchIndex() {
  const { calendar } = useServices();
  const { todayKey, timeZone } = useDisplay();
  const calendarIds = useVisibleCalendars()?.map(({ id }) => id);
  const isWriting = useIsMutating() > 0;
  const ranges = listSearchRanges(todayKey);

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKeys.searchIndex({ calendarIds, todayKey, timeZone }),
    enabled: calendarIds !== undefined,
    async queryFn({ pageParam: rangeIndex }) {
      const { events, failedCalendarIds } = await calendar.listEvents({
        ...ranges[rangeIndex],
        calendarIds,
        timeZone,
      });
      return {
        ...createSearchPage(events, { nowMs: getNowMs(), todayKey, timeZone }),
        failedCalendarIds,
      };
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      pages.length < ranges.length ? pages.length : undefined,
    // Three years of events are too many to compare after a reload, or to keep after the search.
    structuralSharing: false,
    gcTime: 0,
  });
  const pages = data?.pages ?? NO_PAGES;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError && !isWriting) {
      fetchNextPage();
    }
  }, [pages.length, hasNextPage, isFetching, isError, isWriting, fetchNextPage]);

  return {
    pages,
    coveredDates: pages.length > 0 ? getCoveredDates(ranges, pages.length) : null,
    isLoading: pages.length < ranges.length && !isError,
    hasError: isError,
    failedCalendarIds: [...new Set(pages.flatMap((page) => page.failedCalendarIds))],
  };
}
