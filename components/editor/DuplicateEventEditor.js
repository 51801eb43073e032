import useDefaultCalendarId from '../../hooks/useDefaultCalendarId';
import useEventDetails from '../../hooks/useEventDetails';
import { createDuplicateSource, createPlaceholderDetails } from '../../util/draft/sources';
import DetailsNotice from './DetailsNotice';
import EventForm from './EventForm';

export default function DuplicateEventEditor({ original }) {
  const { data, error, refetch } = useEventDetails(original);
  const calendarId = useDefaultCalendarId(original.calendarId);
  const source = createDuplicateSource(data ?? createPlaceholderDetails(original));
  // A failed read can be retried, so that the copy gets the alarms. A deleted original has none.
  const isLoading = !data && error?.code !== 'notFound';
  const notice = <DetailsNotice error={error} hasDetails={Boolean(data)} onRetry={refetch} />;
  return <EventForm source={{ ...source, calendarId }} isLoading={isLoading} notice={notice} />;
}
