import { randomUUID } from 'node:crypto';
import type { NotificationPermission } from '../../../src/ports/notifications';

export function createFakeNotifications() {
  let tapListener: ((data: unknown) => void) | null = null;
  const undeliveredTaps: unknown[] = [];

  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the system prompt. */
    promptResult: 'granted' as NotificationPermission,
    pushToken: `ExponentPushToken[${randomUUID()}]`,

    /** A tap before the app has subscribed is the tap that launches it. */
    tapNotification(data: unknown) {
      if (tapListener) {
        tapListener(data);
      } else {
        undeliveredTaps.push(data);
      }
    },

    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    getPushToken: async () => notifications.pushToken,
    subscribeToTaps(listener: (data: unknown) => void) {
      tapListener = listener;
      undeliveredTaps.splice(0).forEach((data) => listener(data));
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}
