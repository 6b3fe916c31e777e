import { notificationEndpoints } from '@invoicing/contract/notifications';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiClient } from '../../api/use-api-client';
import { useDependencies } from '../../dependencies';
import type { NotificationPermission } from '../../ports/notifications';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** The user can change the permission in the system settings, so it is read again on each return to the app. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useDependencies();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifications.getPermission,
    staleTime: 0,
    networkMode: 'always',
  }).data;
}

export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifications } = useDependencies();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
  };
}

export function useRegisterPushToken(): (pushToken: string) => Promise<unknown> {
  const apiClient = useApiClient();
  return useCallback(
    (pushToken) => apiClient.request(notificationEndpoints.registerPushToken, { body: { pushToken } }),
    [apiClient],
  );
}
