import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { nativeDeviceAuthentication } from '../../src/adapters/native-device-authentication';

jest.mock('expo-local-authentication');

test('a phone without a screen lock is unavailable', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeDeviceAuthentication.authenticateUser('Send')).toBe('unavailable');
});

test.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
])('on a phone with only a passcode, the result %j is %s', async (result, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue(result);

  expect(await nativeDeviceAuthentication.authenticateUser('Send')).toBe(expected);
});
