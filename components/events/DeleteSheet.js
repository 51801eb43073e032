import { useDisplay } from '../../context/DisplayProvider';
import useEventDetails from '../../hooks/useEventDetails';
import { formatTiming, quoteEventTitle } from '../../util/calendar/eventText';
import ConfirmSheet from '../ui/ConfirmSheet';
import { SCOPE_ACTIONS } from './useScopePrompt';

function getWarning(isSeries, details, isError) {
  if (isSeries) {
    return '\nThis event repeats. Deleting can’t be undone.';
  }
  if (!details) {
    return isError ? '\nYou may not be able to undo this.' : '';
  }
  return details.hasGuests ? '\nThis event has guests. Deleting can’t be undone.' : '';
}

/** Sheet content that confirms a delete. It closes with the options for `deleteEvent`. */
export default function DeleteSheet({ event, onClose }) {
  const display = useDisplay();
  const { data: details, isPending, isError } = useEventDetails(event);
  const isSeries = event.seriesId !== null;
  const actions = isSeries
    ? SCOPE_ACTIONS.map(({ label, value }) => ({ label, value: { scope: value } }))
    : [{ label: 'Delete event', value: {}, isBusy: isPending }];

  return (
    <ConfirmSheet
      title={`Delete ${quoteEventTitle(event)}?`}
      message={formatTiming(event.timing, display) + getWarning(isSeries, details, isError)}
      actions={actions.map((action) => ({ ...action, variant: 'destructive' }))}
      onClose={onClose}
    />
  );
}
