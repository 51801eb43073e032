import { useDisplay } from '../../context/DisplayProvider';
import { useServices } from '../../context/ServicesProvider';
import { useSheets } from '../../context/SheetContext';
import getErrorMessage from '../../util/calendar/getErrorMessage';
import { getStartMs } from '../../util/calendar/timing';
import ConfirmSheet from '../ui/ConfirmSheet';
import showToast from '../ui/showToast';

/**
 * Returns `showWriteError(error, action, event)`, with `action` as in `getErrorMessage`. It shows a
 * toast, or for a refused change to the series of `event` offers the phone's own calendar app.
 */
export default function useWriteErrorHandler() {
  const { system } = useServices();
  const { timeZone } = useDisplay();
  const { showSheet } = useSheets();

  return async function showWriteError(error, action, event) {
    const message = getErrorMessage(error, action);
    if (error.code !== 'refused' || !event) {
      showToast(message, { isError: true });
      return;
    }
    const shouldOpenCalendar = await showSheet(ConfirmSheet, {
      title: 'Nothing was changed',
      message,
      actions: [{ label: 'Open phone calendar', value: true }],
      cancelLabel: 'Close',
    });
    if (shouldOpenCalendar) {
      await system
        .openCalendarApp(getStartMs(event.timing, timeZone))
        .catch(() => showToast('Couldn’t open a calendar app.', { isError: true }));
    }
  };
}
