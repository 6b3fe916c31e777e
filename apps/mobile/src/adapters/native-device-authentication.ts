import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { DeviceAuthentication, DeviceAuthenticationResult } from '../ports/device-authentication';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, DeviceAuthenticationResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const nativeDeviceAuthentication: DeviceAuthentication = {
  async authenticateUser(promptMessage) {
    // isEnrolledAsync reports biometrics only; the level also covers a phone that has just a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'authenticated' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
