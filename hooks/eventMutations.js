/**
 * Calendar writes. Each hook returns an async function with the parameters of the `CalendarStore`
 * method of the same name. The function rejects with a `CalendarError`.
 */
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesProvider';
import { invalidateCalendarData, invalidatePermission } from './calendarQueries';

function useCalendarMutation(methodName) {
  const { calendar } = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (parameters) => calendar[methodName](...parameters),
    // Neither reload is awaited, so a slow store does not hold back the result of the write.
    onError: () => {
      invalidatePermission(queryClient);
    },
    onSettled: () => {
      invalidateCalendarData(queryClient);
    },
  });
  return (...parameters) => mutateAsync(parameters);
}

export function useCreateEventMutation() {
  return useCalendarMutation('createEvent');
}

export function useUpdateEventMutation() {
  return useCalendarMutation('updateEvent');
}

export function useDeleteEventMutation() {
  return useCalendarMutation('deleteEvent');
}

export function useRestoreEventMutation() {
  return useCalendarMutation('restoreEvent');
}
