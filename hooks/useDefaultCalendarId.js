import { useSetting } from '../store/settingsStore';
import { getDefaultCalendarId } from '../util/draft/targetCalendars';
import { useCalendars } from './useCalendars';

/** Returns the calendar for a new event, or null when no visible calendar accepts one. */
export default function useDefaultCalendarId(preferredId) {
  const { data: calendars = [] } = useCalendars();
  const hiddenCalendarIds = useSetting('hiddenCalendarIds');
  const lastCalendarId = useSetting('lastCalendarId');
  return getDefaultCalendarId(calendars, hiddenCalendarIds, [preferredId, lastCalendarId]);
}
