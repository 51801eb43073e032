import { revealEvent } from '../../store/timelineStore';
import getErrorMessage from '../../util/calendar/getErrorMessage';
import showToast from '../ui/showToast';

/**
 * Shows `message` with an Undo button. A failed undo can be retried, because after a delete the
 * closure holds the only copy of the event.
 *
 * @param {() => Promise<import('../../util/calendar/types').CalendarEvent>} undoWrite
 */
export default function showUndoToast(message, undoWrite) {
  async function runUndo() {
    try {
      revealEvent(await undoWrite());
      showToast('Event put back');
    } catch (error) {
      showToast(getErrorMessage(error, 'restore'), {
        isError: true,
        actionLabel: 'Try again',
        onAction: runUndo,
      });
    }
  }

  showToast(message, { actionLabel: 'Undo', onAction: runUndo });
}
