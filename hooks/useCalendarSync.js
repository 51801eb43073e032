import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import createCoalescedTask from '../util/createCoalescedTask';
import { invalidateCalendarData, invalidatePermission, queryKeys } from './calendarQueries';
import useForegroundListener from './useForegroundListener';
import { useHasPermission } from './usePermission';

const CHANGE_DELAY_MS = 250;

function reloadAll(queryClient) {
  return Promise.all([invalidatePermission(queryClient), invalidateCalendarData(queryClient)]);
}

/** Reloads the permission and the calendar data on foreground and on the store's change event. */
export default function useCalendarSync() {
  const { calendar } = useServices();
  const queryClient = useQueryClient();
  const hasPermission = useHasPermission();

  useForegroundListener(() => reloadAll(queryClient));

  useEffect(() => {
    if (!hasPermission) {
      queryClient.removeQueries({ queryKey: queryKeys.calendarData });
      return undefined;
    }
    const reload = createCoalescedTask(() => reloadAll(queryClient), CHANGE_DELAY_MS);
    const unsubscribe = calendar.subscribeToChanges(reload.request);
    return () => {
      unsubscribe();
      reload.cancel();
    };
  }, [calendar, queryClient, hasPermission]);
}
