import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useDisplay } from '../context/DisplayProvider';
import {
  highlightRow,
  jumpToDate,
  resetTimeline,
  setDayDetail,
  useTimelineStore,
} from '../store/timelineStore';
import { getFirstDateKey, getLastDateKey } from '../util/calendar/timing';
import { MS_PER_MINUTE } from '../util/time/units';
import { getDateKey } from '../util/time/zones';
import { getRowKey } from '../util/timeline/timelineDays';
import { refreshCalendarData } from './calendarQueries';
import useForegroundListener from './useForegroundListener';

/** After a shorter absence, such as a look at the maps app, the scroll position is kept. */
const RETURN_TO_TODAY_AFTER_MS = 10 * MS_PER_MINUTE;

/** Goes to the day of a written event, unless one of its days is on screen, and highlights it. */
function showWrittenEvent(event, { timeZone, todayKey }) {
  const { firstVisibleDateKey, lastVisibleDateKey, dayDetailByDate } = useTimelineStore.getState();
  const firstDateKey = getFirstDateKey(event.timing, timeZone);
  const isOnScreen =
    firstDateKey <= lastVisibleDateKey &&
    getLastDateKey(event.timing, timeZone) >= firstVisibleDateKey;
  const dateKey =
    isOnScreen && firstDateKey < firstVisibleDateKey ? firstVisibleDateKey : firstDateKey;
  if (!isOnScreen) {
    jumpToDate(dateKey, todayKey);
  }
  if (dayDetailByDate[dateKey] !== 'all') {
    setDayDetail(dateKey, 'list');
  }
  highlightRow(getRowKey(dateKey, event));
}

/** Reloads the Timeline on focus, shows written events and returns to Today when it should. */
export default function useTimelineLifecycle() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const display = useDisplay();
  const revealedEvent = useTimelineStore((state) => state.revealedEvent);

  useFocusEffect(
    useCallback(() => {
      refreshCalendarData(queryClient);
    }, [queryClient]),
  );

  useFocusEffect(
    useCallback(() => {
      if (revealedEvent) {
        showWrittenEvent(revealedEvent, display);
      }
    }, [revealedEvent, display]),
  );

  useForegroundListener((backgroundDurationMs) => {
    if (backgroundDurationMs >= RETURN_TO_TODAY_AFTER_MS) {
      const todayKey = getDateKey(Date.now(), display.timeZone);
      jumpToDate(todayKey, todayKey);
    }
  });

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          jumpToDate(display.todayKey, display.todayKey);
        }
      }),
    [navigation, display.todayKey],
  );

  // Android can keep the JavaScript runtime alive after the app was closed.
  useEffect(() => resetTimeline, []);
}
