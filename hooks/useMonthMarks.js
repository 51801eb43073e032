import { useDeferredValue } from 'react';

import { useDisplay } from '../context/DisplayProvider';
import { addMonths, countDaysBetween } from '../util/time/dateKeys';
import { getDayAccessibilityLabel } from '../util/timeline/dayText';
import getMonthWeekKeys from '../util/timeline/getMonthWeekKeys';
import { listDateKeys } from '../util/timeline/timelineDays';
import { useCalendarsById } from './useCalendars';
import useWeeks from './useWeeks';

const MAX_DOT_COUNT = 3;

/** Returns, by date key, everything that a day of the month grid shows. */
export default function useMonthMarks(
  monthStartKey,
  { selectedDateKey, minDateKey = '', longPressLabel },
) {
  const display = useDisplay();
  const calendarsById = useCalendarsById();
  const weeks = useWeeks(getMonthWeekKeys(monthStartKey, display.weekStart));
  // The sheet starts to open with the bare grid, and the dots follow in the background.
  const entriesByDate = useDeferredValue(weeks.entriesByDate, {});

  function createMark(dateKey) {
    const entries = entriesByDate[dateKey];
    const colors = entries?.flatMap(
      ({ event }) => calendarsById.get(event.calendarId)?.color ?? [],
    );
    return {
      label: getDayAccessibilityLabel(dateKey, entries, display),
      longPressLabel,
      dotColors: [...new Set(colors)].slice(0, MAX_DOT_COUNT),
      isToday: dateKey === display.todayKey,
      isSelected: dateKey === selectedDateKey,
      isDisabled: dateKey < minDateKey,
    };
  }

  const dayCount = countDaysBetween(monthStartKey, addMonths(monthStartKey, 1));
  const dateKeys = listDateKeys(monthStartKey, dayCount);
  return Object.fromEntries(dateKeys.map((dateKey) => [dateKey, createMark(dateKey)]));
}
