import { useQueryClient } from '@tanstack/react-query';

import { refreshCalendarData } from './calendarQueries';

/** Returns a function that reloads the calendar data on screen. */
export default function useReload() {
  const queryClient = useQueryClient();
  return () => refreshCalendarData(queryClient);
}
