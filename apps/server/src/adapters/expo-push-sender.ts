import type { Expo, ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from 'pino';

import type { PushSender } from '../ports/push-sender.ts';

type ExpoClient = Pick<Expo, 'chunkPushNotifications' | 'sendPushNotificationsAsync'>;

export function createExpoPushSender(expo: ExpoClient, logger: Logger): PushSender {
  /** Returns the `to` of each message whose device is no longer registered. */
  async function sendChunk(messages: ExpoPushMessage[]): Promise<string[]> {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    // Only the code is kept, because ticket.message quotes the push token.
    const errorCodes = tickets.map((ticket) =>
      ticket.status === 'error' ? (ticket.details?.error ?? 'Unknown') : null,
    );
    for (const errorCode of new Set(errorCodes)) {
      if (errorCode !== null && errorCode !== 'DeviceNotRegistered') {
        logger.error({ alert: 'push_refused', errorCode }, 'The Expo push service refused a notification');
      }
    }
    return messages.filter((_, index) => errorCodes[index] === 'DeviceNotRegistered').flatMap(({ to }) => to);
  }

  return {
    async sendNotification(pushTokens, { title, body, path }) {
      const messages = pushTokens.map((to): ExpoPushMessage => ({
        to,
        title,
        body,
        data: { path },
        sound: 'default',
        priority: 'high',
      }));
      const tokensByChunk = await Promise.all(expo.chunkPushNotifications(messages).map(sendChunk));
      return { unregisteredTokens: tokensByChunk.flat() };
    },
  };
}
