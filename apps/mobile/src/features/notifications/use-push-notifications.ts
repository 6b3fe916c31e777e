import { router } from 'expo-router';
import { useEffect, useState } from 'react';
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
  const [tapData, setTapData] = useState<unknown>();

  useEffect(() => {
    if (isOnline && permission === 'granted') {
      notifications
        .getPushToken()
        .then(registerPushToken)
        // The app works without push, and tries again at the next start or reconnection.
        .catch(() => undefined);
    }
  }, [isOnline, notifications, permission, registerPushToken]);

  // The tap that launches the app arrives during the first render, before the router can navigate.
  useEffect(() => notifications.subscribeToTaps(setTapData), [notifications]);

  useEffect(() => {
    const path = notificationDataSchema.safeParse(tapData).data?.path;
    if (path !== undefined) {
      router.navigate(path);
    }
  }, [tapData]);
}
