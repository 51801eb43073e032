import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesProvider';
import { updateSettings } from '../store/settingsStore';
import { queryKeys } from './calendarQueries';

/** Returns the `PermissionStatus`, or undefined until the first check has finished. */
export function usePermissionStatus() {
  const { calendar } = useServices();
  const { data, isError } = useQuery({
    queryKey: queryKeys.permission,
    queryFn: () => calendar.getPermission(),
    retryOnMount: false,
  });
  return data ?? (isError ? 'undetermined' : undefined);
}

export function useHasPermission() {
  return usePermissionStatus() === 'granted';
}

export function useLacksPermission() {
  return !useHasPermission();
}

export function useRequestPermission() {
  const { calendar } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => calendar.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(queryKeys.permission, status),
    onSettled: () => updateSettings({ permissionAsked: true }),
  });
}
