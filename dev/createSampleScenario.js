import { addDays } from '../util/time/dateKeys';
import { MS_PER_MINUTE } from '../util/time/units';
import { getDateKey, toInstantMs } from '../util/time/zones';

const CALENDARS = [
  { id: 'home', title: 'Home', color: '#2FA56C', sourceName: 'iCloud', allowsModifications: true },
  {
    id: 'clubs',
    title: 'Clubs',
    color: '#F08A24',
    sourceName: 'iCloud',
    allowsModifications: true,
  },
  {
    id: 'work',
    title: 'Work',
    color: '#3D8BFD',
    sourceName: 'Exchange',
    allowsModifications: true,
  },
  {
    id: 'trips',
    title: 'Trips',
    color: '#A066E8',
    sourceName: 'iCloud',
    allowsModifications: true,
  },
  {
    id: 'birthdays',
    title: 'Birthdays',
    color: '#A066E8',
    sourceName: 'Other',
    allowsModifications: false,
  },
];

/** Days from today, start, duration in minutes, calendar, title and further fields. */
const TIMED_EVENTS = [
  [-1, '15:00', 120, 'home', 'Walk by the river'],
  [0, '08:15', 30, 'home', 'School run'],
  [0, '11:00', 90, 'work', 'Design review', { location: 'Room 4' }],
  [0, '19:30', 120, 'home', 'Dinner at Nonna’s', { location: '12 Orchard Lane' }],
  [1, '18:00', 90, 'clubs', 'Pottery class', { location: 'The Old Kiln', rrule: 'FREQ=WEEKLY' }],
  [2, '12:30', 60, 'work', 'Team lunch', { hasGuests: true }],
  [3, '14:30', 45, 'home', 'Dentist', { alarms: [{ relativeOffsetMinutes: -15 }] }],
  [3, '20:00', 60, 'clubs', 'Five-a-side', { location: 'Riverside pitches' }],
  [5, '09:00', 90, 'home', 'Farmers’ market', { notes: '<p>Eggs, apples &amp; <b>bread</b></p>' }],
  [
    7,
    '09:30',
    15,
    'work',
    'Stand-up',
    { rrule: 'FREQ=WEEKLY', location: 'https://meet.example.com/stand-up' },
  ],
  [7, '13:00', 60, 'work', 'Budget planning', { hasGuests: true, isInvitation: true }],
  [7, '17:30', 45, 'home', 'Haircut'],
  [14, '13:00', 60, 'home', 'Boiler service'],
];

/** Days from today, day count, calendar and title. */
const ALL_DAY_EVENTS = [
  [1, 1, 'birthdays', 'Mum’s birthday'],
  [9, 3, 'trips', 'Lisbon'],
];

/** Returns a scenario with a fortnight of everyday events around `nowMs`. */
export default function createSampleScenario(nowMs, timeZone) {
  const todayKey = getDateKey(nowMs, timeZone);

  const timedEvents = TIMED_EVENTS.map(
    ([dayOffset, start, durationMinutes, calendarId, title, fields]) => {
      const [hour, minute] = start.split(':').map(Number);
      const startMs = toInstantMs(addDays(todayKey, dayOffset), hour * 60 + minute, timeZone);
      const startDate = new Date(startMs).toISOString();
      const endDate = new Date(startMs + durationMinutes * MS_PER_MINUTE).toISOString();
      return { calendarId, title, startDate, endDate, timeZone, ...fields };
    },
  );

  const allDayEvents = ALL_DAY_EVENTS.map(([dayOffset, dayCount, calendarId, title]) => ({
    calendarId,
    title,
    allDay: true,
    startDate: addDays(todayKey, dayOffset),
    endDate: addDays(todayKey, dayOffset + dayCount),
  }));

  const events = [...timedEvents, ...allDayEvents].map((event, index) => ({
    id: `sample-${index}`,
    ...event,
  }));
  return { calendars: CALENDARS, events };
}
