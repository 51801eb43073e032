import useEventDetails from '../../hooks/useEventDetails';
import { createPlaceholderDetails } from '../../util/draft/sources';
import DetailsNotice from './DetailsNotice';
import EventCard from './EventCard';
import EventForm from './EventForm';

/** Follows the stored event, so that outside changes show wherever the user has made none. */
export default function SavedEventEditor({ event }) {
  const { data, error, refetch } = useEventDetails(event);
  const details = data ?? createPlaceholderDetails(event);
  const notice = <DetailsNotice error={error} hasDetails={Boolean(data)} onRetry={refetch} />;

  return event.readOnlyReason ? (
    <EventCard details={details} notice={notice} />
  ) : (
    <EventForm source={details} editedEvent={details} isLoading={!data} notice={notice} />
  );
}
