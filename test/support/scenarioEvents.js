/** Factories for the events and calendars of a `devScenario`. */

const HOME = {
  id: 'home',
  title: 'Home',
  color: '#2FA56C',
  sourceName: 'iCloud',
  allowsModifications: true,
};
const WORK = {
  id: 'work',
  title: 'Work',
  color: '#3D8BFD',
  sourceName: 'Exchange',
  allowsModifications: true,
};
const HOLIDAYS = {
  id: 'holidays',
  title: 'Holidays',
  color: '#A066E8',
  sourceName: 'Subscribed',
  allowsModifications: false,
};

/** @param {string} start An ISO instant, such as `2027-01-14T14:30+01:00`. */
function createTimedEvent(title, start, durationMinutes = 60, overrides = {}) {
  const startMs = Date.parse(start);
  return {
    id: title,
    calendarId: HOME.id,
    title,
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(startMs + durationMinutes * 60_000).toISOString(),
    allDay: false,
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

/** @param {string} endDate Exclusive. */
function createAllDayEvent(title, startDate, endDate, overrides = {}) {
  return { id: title, calendarId: HOME.id, title, startDate, endDate, allDay: true, ...overrides };
}

module.exports = { createAllDayEvent, createTimedEvent, HOLIDAYS, HOME, WORK };
