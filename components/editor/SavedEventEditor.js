import useEventDetails from '../../hooks/useEventDetails';
import { createPlaceholderDetails } from '../../util/draft/sources';
import Notice from '../ui/Notice';
import EventCard from './EventCard';
import EventForm from './EventForm';

/** Follows the stored event, so that outside changes show wherever the user has made none. */
export default function SavedEventEditor({ event }) {
  const { data, error, refetch } = useEventDetails(event);
  const details = data ?? createPlaceholderDetails(event);

  let notice = null;
  if (error?.code === 'notFound') {
    notice = <Notice isFlush message="This event was deleted or moved in another app." />;
  } else if (error && !data) {
    notice = (
      <Notice
        isFlush
        message="Couldn’t read this event’s alarm and repeat."
        actionLabel="Try again"
        onAction={() => refetch()}
      />
    );
  }

  return event.readOnlyReason ? (
    <EventCard details={details} notice={notice} />
  ) : (
    <EventForm source={details} editedEvent={details} isLoading={!data} notice={notice} />
  );
}
