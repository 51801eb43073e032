import { useCalendarsById } from '../../hooks/useCalendars';
import useFeedback from '../../hooks/useFeedback';
import { getSettings, updateSettings } from '../../store/settingsStore';
import { revealEvent } from '../../store/timelineStore';
import { toAlarmChoice } from '../../util/draft/alarms';
import showToast from '../ui/showToast';

/** Returns the choices of this save with which the next new event starts. */
function getLastUsedSettings(event, edits, isNew) {
  const { isAllDay } = event.timing;
  const alarmSettingName = isAllDay ? 'lastAllDayAlarmOffset' : 'lastTimedAlarmOffset';
  return {
    ...((isNew || 'calendarId' in edits) && { lastCalendarId: event.calendarId }),
    ...('alarmOffset' in edits && {
      [alarmSettingName]: toAlarmChoice(edits.alarmOffset, isAllDay),
    }),
  };
}

/** Returns `reportSave(event, edits, { isNew })`, which does all that follows a successful write. */
export default function useSaveReporter() {
  const { playSound, vibrate } = useFeedback();
  const calendarsById = useCalendarsById();

  return function reportSave(event, edits, { isNew }) {
    playSound('save');
    vibrate('save');
    updateSettings(getLastUsedSettings(event, edits, isNew));
    if (getSettings().hiddenCalendarIds.includes(event.calendarId)) {
      showToast(`Saved to ${calendarsById.get(event.calendarId).title}, which is hidden`);
    } else {
      revealEvent(event);
      showToast('Event saved');
    }
  };
}
