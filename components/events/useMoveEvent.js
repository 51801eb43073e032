import { useDisplay } from '../../context/DisplayProvider';
import { useServices } from '../../context/ServicesProvider';
import { useSheets } from '../../context/SheetContext';
import { useUpdateEventMutation } from '../../hooks/eventMutations';
import useFeedback from '../../hooks/useFeedback';
import { revealEvent } from '../../store/timelineStore';
import { getFirstDateKey, moveTimingToDate } from '../../util/calendar/timing';
import { formatShortDate } from '../../util/time/format';
import MonthSheet from '../month/MonthSheet';
import showToast from '../ui/showToast';
import MoveSheet, { PICK_DATE } from './MoveSheet';
import showUndoToast from './showUndoToast';
import useScopePrompt from './useScopePrompt';
import useWriteErrorHandler from './useWriteErrorHandler';

const SERIES_PROMPT = { verb: 'Move', message: 'This event repeats. Moving can’t be undone.' };

/** Returns `askAndMove(event)`, which asks for a date, moves the event and reports the result. */
export default function useMoveEvent() {
  const { calendar } = useServices();
  const display = useDisplay();
  const { timeZone } = display;
  const { showSheet } = useSheets();
  const { playSound, vibrate } = useFeedback();
  const askForScope = useScopePrompt();
  const updateEvent = useUpdateEventMutation();
  const showWriteError = useWriteErrorHandler();

  /** Resolves to undefined when the user cancels or picks the date that the event already has. */
  async function askForDate(event) {
    const selectedDateKey = getFirstDateKey(event.timing, timeZone);
    const choice = await showSheet(MoveSheet, { event });
    if (choice !== PICK_DATE) {
      return choice;
    }
    const picked = await showSheet(MonthSheet, { title: 'Move to', selectedDateKey });
    return picked?.dateKey === selectedDateKey ? undefined : picked?.dateKey;
  }

  async function moveEvent(event, dateKey, scope) {
    // Another app may have changed the time since the row was loaded.
    const current = await calendar.getEventDetails(event, { timeZone });
    const timing = moveTimingToDate(current.timing, dateKey, timeZone);
    const moved = await updateEvent(current, { timing }, { timeZone, scope });
    playSound('save');
    vibrate('save');
    revealEvent(moved);

    const message = `Moved to ${formatShortDate(dateKey, display, display.todayKey)}`;
    if (current.seriesId === null && !current.hasGuests) {
      showUndoToast(message, () => updateEvent(moved, { timing: current.timing }, { timeZone }));
    } else {
      showToast(message);
    }
  }

  return async function askAndMove(event) {
    const dateKey = await askForDate(event);
    if (!dateKey) {
      return;
    }
    const isSeries = event.seriesId !== null;
    const scope = isSeries ? await askForScope(event, SERIES_PROMPT) : undefined;
    if (isSeries && !scope) {
      return;
    }
    await moveEvent(event, dateKey, scope).catch((error) => showWriteError(error, 'move', event));
  };
}
