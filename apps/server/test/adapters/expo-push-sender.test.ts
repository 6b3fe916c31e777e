import { Expo } from 'expo-server-sdk';
import { expect, test } from 'vitest';
import { createExpoPushSender } from '../../src/adapters/expo-push-sender.ts';
import { createLogger } from '../../src/logger.ts';

const NOTIFICATION = { title: 'Money in', body: '₦40,000 from Kora Foods', path: '/wallet' };

/** Uses Expo's client with its one network call replaced. errorCodes maps a push token to its ticket's error. */
function createSender(errorCodes = {}) {
  const chunks = [];
  const logLines = [];
  const expo = new Expo();
  expo.sendPushNotificationsAsync = async (messages) => {
    chunks.push(messages);
    return messages.map(({ to }) =>
      errorCodes[to]
        ? { status: 'error', message: `"${to}" was refused`, details: { error: errorCodes[to], expoPushToken: to } }
        : { status: 'ok', id: 'ticket-id' },
    );
  };
  const pushSender = createExpoPushSender(expo, createLogger('error', { write: (line) => logLines.push(line) }));
  return { pushSender, chunks, logLines };
}

test('a message carries the route that a tap opens', async () => {
  const { pushSender, chunks } = createSender();

  await pushSender.sendNotification(['token-1'], NOTIFICATION);

  expect(chunks).toMatchObject([[{ to: 'token-1', title: 'Money in', data: { path: '/wallet' } }]]);
});

test('an unregistered token is reported from any chunk', async () => {
  const { pushSender } = createSender({ 'token-120': 'DeviceNotRegistered', 'token-121': 'MessageRateExceeded' });
  const pushTokens = Array.from({ length: 150 }, (_, index) => `token-${index}`);

  const result = await pushSender.sendNotification(pushTokens, NOTIFICATION);

  expect(result).toEqual({ unregisteredTokens: ['token-120'] });
});

test('no request is made without tokens', async () => {
  const { pushSender, chunks } = createSender();

  await pushSender.sendNotification([], NOTIFICATION);

  expect(chunks).toEqual([]);
});

test('a refusal is logged without its push token', async () => {
  const { pushSender, logLines } = createSender({ 'token-1': 'InvalidCredentials' });

  await pushSender.sendNotification(['token-1'], NOTIFICATION);

  expect(logLines).toEqual([expect.stringContaining('InvalidCredentials')]);
  expect(logLines[0]).not.toContain('token-1');
});
