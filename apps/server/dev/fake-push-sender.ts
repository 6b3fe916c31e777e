import type { PushNotification, PushSender } from '../src/ports/push-sender.ts';

export interface FakePushSender extends PushSender {
  /** Returns the notifications sent to pushToken, oldest first, also those sent after it was unregistered. */
  listNotifications(pushToken: string): PushNotification[];
  /** Makes later sends report pushToken as unregistered, as after the app is uninstalled. */
  unregisterToken(pushToken: string): void;
}

export function createFakePushSender(): FakePushSender {
  const notificationsByToken = new Map<string, PushNotification[]>();
  const unregisteredTokens = new Set<string>();

  function listNotifications(pushToken: string): PushNotification[] {
    return notificationsByToken.get(pushToken) ?? [];
  }

  return {
    listNotifications,
    unregisterToken(pushToken) {
      unregisteredTokens.add(pushToken);
    },
    sendNotification(pushTokens, notification) {
      for (const pushToken of pushTokens) {
        notificationsByToken.set(pushToken, [...listNotifications(pushToken), notification]);
      }
      return Promise.resolve({ unregisteredTokens: pushTokens.filter((token) => unregisteredTokens.has(token)) });
    },
  };
}
