import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesProvider';
import { useSetting } from '../store/settingsStore';
import { queryKeys } from './calendarQueries';

/** Returns the query for all of the phone's calendars. */
export function useCalendars() {
  const { calendar } = useServices();
  return useQuery({ queryKey: queryKeys.calendars, queryFn: () => calendar.listCalendars() });
}

/** Returns the calendars that the Timeline shows, or undefined until they have loaded. */
export function useVisibleCalendars() {
  const { data: calendars } = useCalendars();
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  return calendars?.filter(({ id, isAvailable }) => isAvailable && !hiddenCalendarIds.includes(id));
}

/** Returns a Map of all calendars by id, empty until they have loaded. */
export function useCalendarsById() {
  const { data: calendars = [] } = useCalendars();
  return new Map(calendars.map((calendar) => [calendar.id, calendar]));
}
