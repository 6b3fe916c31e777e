import * as ExpoNotifications from 'expo-notifications';
import { nativeNotifications } from '../../src/adapters/native-notifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('the permission %j is %s', async (permission, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

test('the notification that launched the app reaches a new subscriber', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: '/wallet' } } } },
  });
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ path: '/wallet' }]]);
});
