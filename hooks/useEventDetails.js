import { useQuery } from '@tanstack/react-query';

import { useDisplay } from '../context/DisplayProvider';
import { useServices } from '../context/ServicesProvider';
import { queryKeys } from './calendarQueries';

/** Returns the query for the current `EventDetails` of `event`. It is not cached between screens. */
export default function useEventDetails(event) {
  const { calendar } = useServices();
  const { timeZone } = useDisplay();
  return useQuery({
    queryKey: queryKeys.eventDetails(event.key, timeZone),
    queryFn: () => calendar.getEventDetails(event, { timeZone }),
    gcTime: 0,
  });
}
