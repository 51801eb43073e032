/** Conversions between expo-calendar's `recurrenceRule` objects and RRULE text. */
import { WEEKDAY_CODES } from '../../../util/recurrence/repeat';
import {
  formatDateTime,
  formatRule,
  getEndOfDayMs,
  getUntilMs,
  parseRule,
} from '../../../util/recurrence/ruleText';
import { toWallClockMs } from '../../../util/time/zones';
import { toNativeDate } from './dates';

function formatList(values) {
  return values?.join() || null;
}

/** For classification only: expo-calendar damages the BY parts of a rule that is written back. */
export function readRule(recurrenceRule, isAllDay, deviceTimeZone) {
  const { frequency, interval, endDate, occurrence, daysOfTheWeek } = recurrenceRule;
  const endMs = Date.parse(endDate);
  const weekdays = daysOfTheWeek?.map(
    ({ dayOfTheWeek, weekNumber }) => `${weekNumber || ''}${WEEKDAY_CODES[dayOfTheWeek - 1]}`,
  );
  return formatRule({
    FREQ: frequency.toUpperCase(),
    INTERVAL: interval,
    COUNT: occurrence || null,
    UNTIL:
      endDate && formatDateTime(isAllDay ? toWallClockMs(endMs, deviceTimeZone) : endMs, isAllDay),
    BYDAY: formatList(weekdays),
    BYMONTHDAY: formatList(recurrenceRule.daysOfTheMonth),
    BYYEARDAY: formatList(recurrenceRule.daysOfTheYear),
    BYMONTH: formatList(recurrenceRule.monthsOfTheYear),
    BYSETPOS: formatList(recurrenceRule.setPositions),
  });
}

/** Writes only frequency, interval and end date, so `series` must be anchored to its start. */
export function toNativeRule(series, deviceTimeZone) {
  if (!series.rule) {
    return null;
  }
  const { FREQ, INTERVAL = 1 } = parseRule(series.rule);
  const untilMs = getUntilMs(series);
  return {
    frequency: FREQ.toLowerCase(),
    interval: Number(INTERVAL),
    ...(untilMs !== null && {
      endDate: toNativeDate(series.isAllDay ? getEndOfDayMs(untilMs, deviceTimeZone) : untilMs),
    }),
  };
}
