/** Returns `[{ sourceName, calendars }]`, with accounts in order of first appearance. */
export default function groupCalendarsByAccount(calendars) {
  const sourceNames = [...new Set(calendars.map((calendar) => calendar.sourceName))];
  return sourceNames.map((sourceName) => ({
    sourceName,
    calendars: calendars.filter((calendar) => calendar.sourceName === sourceName),
  }));
}
