import type { DeviceAuthentication } from '../../src/ports/device-authentication';
import type { NetworkStatus } from '../../src/ports/network-status';
import type { Notifications } from '../../src/ports/notifications';
import type { Sharing } from '../../src/ports/sharing';
import { browserDialogs, openDialog } from './browser-dialogs';

export const browserDeviceAuthentication: DeviceAuthentication = {
  async authenticateUser(promptMessage) {
    const isConfirmed = await browserDialogs.confirmAction({
      title: promptMessage,
      message: 'A phone asks for your fingerprint, face or passcode here.',
      confirmLabel: 'Approve',
    });
    return isConfirmed ? 'authenticated' : 'cancelled';
  },
};

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    function reportStatus(): void {
      listener(navigator.onLine);
    }
    reportStatus();
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

export const browserNotifications: Notifications = {
  getPermission: () => Promise.resolve('denied'),
  requestPermission: () => Promise.resolve('denied'),
  getPushToken: () => Promise.reject(new Error('The browser preview has no push token')),
  subscribeToTaps: () => () => undefined,
};

export const browserSharing: Sharing = {
  async shareText(text) {
    await openDialog({ title: 'Share', message: text }, ['Done']);
  },
  shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
