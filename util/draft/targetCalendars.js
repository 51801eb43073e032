export const NO_TARGET_CALENDAR_MESSAGE = 'No calendar accepts new events.';

/** Returns the calendars that accept events and whose events the phone lists. */
export function getTargetCalendars(calendars) {
  return calendars.filter((calendar) => calendar.allowsModifications && calendar.isAvailable);
}

/**
 * Returns the calendar of a new event: the first of `preferredIds` that is a visible target, then
 * the device default, then any visible target. Returns null when there is none.
 */
export function getDefaultCalendarId(calendars, hiddenCalendarIds, preferredIds) {
  const candidates = getTargetCalendars(calendars).filter(
    (calendar) => !hiddenCalendarIds.includes(calendar.id),
  );
  const preferredId = preferredIds.find((id) => candidates.some((calendar) => calendar.id === id));
  const fallback = candidates.find((calendar) => calendar.isDefault) ?? candidates[0];
  return preferredId ?? fallback?.id ?? null;
}
