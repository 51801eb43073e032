/** Works on expo-calendar's `ExpoCalendar` objects, whose fields are native getters. */
import CalendarError from '../../util/calendar/CalendarError';

const FALLBACK_TITLE = 'Calendar';
const FALLBACK_COLOR = '#8E8E93';
const FALLBACK_SOURCE_NAME = 'On this phone';

/** Android lists no events of a hidden or unsynced calendar. iOS has neither flag. */
export function isAvailable(nativeCalendar) {
  return nativeCalendar.isVisible !== false && nativeCalendar.isSynced !== false;
}

/** The default is the first usable calendar that `isPreferred`, or else the first usable one. */
export function toCalendars(nativeCalendars, isPreferred) {
  const usableCalendars = nativeCalendars.filter(
    (calendar) => calendar.allowsModifications && isAvailable(calendar),
  );
  const defaultCalendar = usableCalendars.find(isPreferred) ?? usableCalendars[0];
  return nativeCalendars.map((calendar) => ({
    id: calendar.id,
    title: calendar.title?.trim() || FALLBACK_TITLE,
    color: calendar.color ?? FALLBACK_COLOR,
    sourceName: calendar.source?.name || FALLBACK_SOURCE_NAME,
    allowsModifications: Boolean(calendar.allowsModifications),
    isAvailable: isAvailable(calendar),
    isDefault: calendar === defaultCalendar,
  }));
}

/** Android's provider accepts writes to a read-only calendar, so the check is made here. */
export function getWritableCalendar(calendarsById, calendarId) {
  const calendar = calendarsById.get(calendarId);
  if (!calendar) {
    throw new CalendarError('notFound', `calendar "${calendarId}" does not exist`);
  }
  if (!calendar.allowsModifications) {
    throw new CalendarError('readOnly', `calendar "${calendarId}" is read-only`);
  }
  return calendar;
}

export function getReadOnlyReason(calendar, isInvitation) {
  if (!calendar.allowsModifications) {
    return 'calendar';
  }
  return isInvitation ? 'invitation' : null;
}
