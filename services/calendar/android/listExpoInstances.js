/** expo-calendar queries the reminders of each instance, which would hold up a long listing. */
const MAX_INSTANCE_COUNT = 200;

/** Each field is a native getter, so it is read once. */
function toInstance(nativeEvent, rowsById) {
  const row = rowsById.get(nativeEvent.id);
  // An event that was added between the two queries is listed after its change event.
  if (!row) {
    return [];
  }
  return {
    ...row,
    title: nativeEvent.title,
    eventLocation: nativeEvent.location,
    description: nativeEvent.notes,
    allDay: nativeEvent.allDay,
    begin: Date.parse(nativeEvent.startDate),
    end: Date.parse(nativeEvent.endDate),
  };
}

/**
 * Resolves to expo-calendar's listing as `Instances` rows, or to null when it cannot list the range:
 * it fails on a rule with a trailing semicolon, and formats dates in the digits of the locale.
 *
 * @param {object[]} rows The raw rows of the range, which add the declined status and RDATE.
 */
export default async function listExpoInstances(expoCalendar, rows, { calendarIds, fromMs, toMs }) {
  if (rows.length > MAX_INSTANCE_COUNT) {
    return null;
  }
  const nativeEvents = await expoCalendar
    .listEvents(calendarIds, new Date(fromMs), new Date(toMs))
    .catch(() => null);
  const rowsById = new Map(rows.map((row) => [`${row.event_id}`, row]));
  const instances = nativeEvents?.flatMap((nativeEvent) => toInstance(nativeEvent, rowsById));
  return instances?.every(({ begin }) => Number.isFinite(begin)) ? instances : null;
}
