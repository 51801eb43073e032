/**
 * All date and time text. The text is English; `Intl` is not used because it ignores the phone's
 * 24-hour switch on Hermes.
 *
 * @typedef {object} DisplayOptions
 * @property {string} timeZone The IANA zone in which times are shown.
 * @property {boolean} uses24hourClock
 * @property {boolean} isMonthFirst "Jan 11" instead of "11 Jan".
 */
import { formatDateKey, getMonthStartKey, getWeekday, padTwoDigits } from './dateKeys';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './units';
import { getMinutesOfDay } from './zones';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Durations from this length are written in days. */
const LONG_DURATION_MINUTES = 2 * MINUTES_PER_DAY;

/** Returns `{ hour: '2', minute: '30', period: 'pm' }`; `period` is '' on a 24-hour clock. */
export function getTimeParts(minutesOfDay, { uses24hourClock }) {
  const hour = Math.floor(minutesOfDay / MINUTES_PER_HOUR);
  const minute = padTwoDigits(minutesOfDay % MINUTES_PER_HOUR);
  if (uses24hourClock) {
    return { hour: padTwoDigits(hour), minute, period: '' };
  }
  return { hour: `${hour % 12 || 12}`, minute, period: hour < 12 ? 'am' : 'pm' };
}

/** "14:30" or "2:30 pm". */
export function formatMinutesOfDay(minutesOfDay, display) {
  const { hour, minute, period } = getTimeParts(minutesOfDay, display);
  return period ? `${hour}:${minute} ${period}` : `${hour}:${minute}`;
}

export function formatTime(instantMs, display) {
  return formatMinutesOfDay(getMinutesOfDay(instantMs, display.timeZone), display);
}

/** "1 day", "3 days". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "45 min", "1 h 30 min", "2 days 8 h". */
export function formatDuration(durationMinutes) {
  const isLong = durationMinutes >= LONG_DURATION_MINUTES;
  const days = isLong ? Math.floor(durationMinutes / MINUTES_PER_DAY) : 0;
  const hours = Math.floor((durationMinutes - days * MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  const parts = [
    days && formatCount(days, 'day'),
    hours && `${hours} h`,
    minutes && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** Returns an empty string when `dateKey` is in the year of `todayKey` or that is omitted. */
function getYearSuffix(dateKey, todayKey, separator) {
  const year = dateKey.slice(0, 4);
  return todayKey === undefined || todayKey.startsWith(year) ? '' : `${separator}${year}`;
}

function formatDate(dateKey, template, { isMonthFirst }, todayKey) {
  return (
    formatDateKey(dateKey, template) + getYearSuffix(dateKey, todayKey, isMonthFirst ? ', ' : ' ')
  );
}

/** "Mon 11 Jan", with the year when it differs from that of the optional `todayKey`. */
export function formatShortDate(dateKey, display, todayKey) {
  return formatDate(dateKey, display.isMonthFirst ? 'ddd, MMM D' : 'ddd D MMM', display, todayKey);
}

/** "Monday 11 January", with the year when it differs from that of the optional `todayKey`. */
export function formatLongDate(dateKey, display, todayKey) {
  const template = display.isMonthFirst ? 'dddd, MMMM D' : 'dddd D MMMM';
  return formatDate(dateKey, template, display, todayKey);
}

/** "11 Jan 2027". */
export function formatDateWithYear(dateKey, { isMonthFirst }) {
  return formatDateKey(dateKey, isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY');
}

/** "Mon". */
export function getWeekdayName(dateKey) {
  return WEEKDAY_NAMES[getWeekday(dateKey)];
}

/** "January", with the year when it differs from that of the optional `todayKey`. */
export function formatMonth(dateKey, todayKey) {
  return formatDateKey(dateKey, 'MMMM') + getYearSuffix(dateKey, todayKey, ' ');
}

/** "18–24 Jan" or "25 Jan – 7 Feb". `lastDateKey` is inclusive and supplies the year. */
export function formatDateRange(firstDateKey, lastDateKey, display, todayKey) {
  const template = display.isMonthFirst ? 'MMM D' : 'D MMM';
  if (getMonthStartKey(firstDateKey) !== getMonthStartKey(lastDateKey)) {
    const lastText = formatDate(lastDateKey, template, display, todayKey);
    return `${formatDateKey(firstDateKey, template)} – ${lastText}`;
  }
  const [firstTemplate, lastTemplate] = display.isMonthFirst ? [template, 'D'] : ['D', template];
  const lastText = formatDate(lastDateKey, lastTemplate, display, todayKey);
  return `${formatDateKey(firstDateKey, firstTemplate)}–${lastText}`;
}

/** "UTC+05:30", with a typographic minus west of UTC. */
export function formatOffset(offsetMinutes) {
  const { hour, minute } = getTimeParts(Math.abs(offsetMinutes), { uses24hourClock: true });
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hour}:${minute}`;
}

/** Returns "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function formatZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
