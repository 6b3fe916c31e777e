/** `unavailable` means that the phone has no screen lock; the caller then asks for the transfer PIN. */
export type DeviceAuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticateUser: (promptMessage: string) => Promise<DeviceAuthenticationResult>;
}
