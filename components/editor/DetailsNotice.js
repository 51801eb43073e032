import Notice from '../ui/Notice';

/** Says why the `useEventDetails` query of the editor's event has failed, if it has. */
export default function DetailsNotice({ error, hasDetails, onRetry }) {
  if (error?.code === 'notFound') {
    return <Notice isFlush message="This event was deleted or moved in another app." />;
  }
  if (!error || hasDetails) {
    return null;
  }
  return (
    <Notice
      isFlush
      message="Couldn’t read this event’s alarm and repeat."
      actionLabel="Try again"
      onAction={() => onRetry()}
    />
  );
}
