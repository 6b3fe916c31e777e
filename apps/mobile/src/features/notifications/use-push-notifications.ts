import { router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useDependencies } from '../../dependencies';
import { useIsOnline } from '../../offline/use-is-online';
import { useNotificationPermission, useRegisterPushToken } from './queries';

const notificationDataSchema = z.object({ path: z.string().regex(/^\/(wallet|(credits|transfers)\/[\w-]+)$/) });

/** Registers this session's push token once the user allows notifications, and opens the record of a tapped one. */
export function usePushNotifications(): void {
  const { notifications } = useDependencies();
  const registerPushToken = useRegisterPushToken();
  const isOnline = useIsOnline();
  const permission = useNotificationPermission();

  useEffect(() => {
    if (isOnline && permission === 'granted') {
      notifications
        .getPushToken()
        .then(registerPushToken)
        // The app works without push, and tries again at the next start or reconnection.
        .catch(() => undefined);
    }
  }, [isOnline, notifications, permission, registerPushToken]);

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const path = notificationDataSchema.safeParse(data).data?.path;
        if (path !== undefined) {
          router.navigate(path);
        }
      }),
    [notifications],
  );
}
