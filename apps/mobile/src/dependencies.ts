import { createContext, use } from 'react';
import type { AppState } from './ports/app-state';
import type { Clipboard } from './ports/clipboard';
import type { DatePicker } from './ports/date-picker';
import type { DeviceAuthentication } from './ports/device-authentication';
import type { Dialogs } from './ports/dialogs';
import type { Files } from './ports/files';
import type { Haptics } from './ports/haptics';
import type { Images } from './ports/images';
import type { KeyValueStorage } from './ports/key-value-storage';
import type { NetworkStatus } from './ports/network-status';
import type { Notifications } from './ports/notifications';
import type { SecureStorage } from './ports/secure-storage';
import type { Sharing } from './ports/sharing';
import type { Toasts } from './ports/toasts';

/** The configuration and device capabilities that an entry point passes to the app. */
export interface Dependencies {
  apiUrl: string;
  /** A persisted query cache from another version is discarded, because response shapes may differ. */
  appVersion: string;
  /** Identifies this phone in the list of sessions. */
  deviceName: string;
  requestTimeoutMs: number;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openWebSocket: (url: string) => WebSocket;
  /** Returns a random UUID. */
  generateId: () => string;
  appState: AppState;
  clipboard: Clipboard;
  DatePicker: DatePicker;
  deviceAuthentication: DeviceAuthentication;
  dialogs: Dialogs;
  files: Files;
  haptics: Haptics;
  images: Images;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  secureStorage: SecureStorage;
  sharing: Sharing;
  toasts: Toasts;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
