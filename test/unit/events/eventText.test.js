import {
  formatTiming,
  getEventAccessibilityLabel,
  getEventTitle,
  toLabel,
} from '../../../util/calendar/eventText';
import {
  BERLIN_DISPLAY,
  createAllDayOccurrence,
  createTimedOccurrence,
} from '../../support/calendarEvents';

test.each(['', ' \n '])('reads the blank title %j as "No title"', (title) => {
  expect(getEventTitle({ title })).toBe('No title');
});

test('shortens a 5,000-character title', () => {
  expect(getEventTitle({ title: 'a'.repeat(5000) })).toBe(`${'a'.repeat(200)}…`);
});

test('does not cut an emoji in half', () => {
  expect(toLabel('ab🎉cd', 3)).toBe('ab…');
});

test('shortens at a word boundary', () => {
  expect(toLabel('Meeting with the head of year', 27)).toBe('Meeting with the head of…');
});

test('keeps right-to-left text as it is', () => {
  expect(getEventTitle({ title: 'موعد الطبيب 🦷' })).toBe('موعد الطبيب 🦷');
});

test.each([
  [
    createTimedOccurrence('', '2027-03-11T13:30Z', '2027-03-11T14:15Z'),
    'Thu 11 Mar, 14:30 – 15:15',
  ],
  [
    createTimedOccurrence('', '2027-03-12T19:00Z', '2027-03-12T23:00Z'),
    'Fri 12 Mar, 20:00 – 00:00',
  ],
  [
    createTimedOccurrence('', '2027-03-12T20:00Z', '2027-03-13T01:00Z'),
    'Fri 12 Mar, 21:00 – Sat 13 Mar, 02:00',
  ],
  [createAllDayOccurrence('', '2027-03-10', '2027-03-11'), 'Wed 10 Mar, all day'],
  [createAllDayOccurrence('', '2027-03-13', '2027-03-16'), 'Sat 13 Mar – Mon 15 Mar'],
])('describes timing %#', ({ timing }, expected) => {
  expect(formatTiming(timing, BERLIN_DISPLAY)).toBe(expected);
});

test('gives screen readers the title, day, times, location and calendar', () => {
  const event = createTimedOccurrence('Dentist', '2027-03-11T13:30Z', '2027-03-11T14:15Z', {
    location: 'Room 4',
  });
  expect(getEventAccessibilityLabel(event, { title: 'Home' }, BERLIN_DISPLAY)).toBe(
    'Dentist, Thursday 11 March, 14:30 to 15:15, Room 4, Home calendar',
  );
});
