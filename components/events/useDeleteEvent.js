import { useSheets } from '../../context/SheetContext';
import { useDeleteEventMutation, useRestoreEventMutation } from '../../hooks/eventMutations';
import useFeedback from '../../hooks/useFeedback';
import showToast from '../ui/showToast';
import DeleteSheet from './DeleteSheet';
import showUndoToast from './showUndoToast';
import useWriteErrorHandler from './useWriteErrorHandler';

/**
 * Returns `confirmAndDelete(event)`, which asks, deletes and reports the result. It resolves to
 * true when the event was deleted, and never rejects.
 */
export default function useDeleteEvent() {
  const { showSheet } = useSheets();
  const { playSound } = useFeedback();
  const deleteEvent = useDeleteEventMutation();
  const restoreEvent = useRestoreEventMutation();
  const showWriteError = useWriteErrorHandler();

  function reportDeletion(snapshot, scope) {
    playSound('delete');
    if (snapshot) {
      showUndoToast('Event deleted', () => restoreEvent(snapshot));
    } else {
      showToast(scope === 'future' ? 'Events deleted' : 'Event deleted');
    }
  }

  return async function confirmAndDelete(event) {
    const options = await showSheet(DeleteSheet, { event });
    if (!options) {
      return false;
    }
    try {
      reportDeletion(await deleteEvent(event, options), options.scope);
      return true;
    } catch (error) {
      await showWriteError(error, 'delete', event);
      return false;
    }
  };
}
