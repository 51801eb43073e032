import useDefaultCalendarId from '../../hooks/useDefaultCalendarId';
import useEventDetails from '../../hooks/useEventDetails';
import { createDuplicateSource, createPlaceholderDetails } from '../../util/draft/sources';
import EventForm from './EventForm';

export default function DuplicateEventEditor({ original }) {
  const detailsQuery = useEventDetails(original);
  const calendarId = useDefaultCalendarId(original.calendarId);
  const source = createDuplicateSource(detailsQuery.data ?? createPlaceholderDetails(original));
  return <EventForm source={{ ...source, calendarId }} isLoading={detailsQuery.isPending} />;
}
