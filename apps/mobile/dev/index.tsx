import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeAppState } from '../src/adapters/native-app-state';
import { resolveApiUrl } from '../src/api/resolve-api-url';
import { registerApp } from '../src/register-app';
import { BrowserDatePicker } from './fakes/browser-date-picker';
import { browserDialogs, browserToasts } from './fakes/browser-dialogs';
import { browserFiles } from './fakes/browser-files';
import { browserImages } from './fakes/browser-images';
import {
  browserDeviceAuthentication,
  browserNetworkStatus,
  browserNotifications,
  browserSharing,
} from './fakes/browser-system';
import { prioritizeBorderLonghands } from './prioritize-border-longhands';

prioritizeBorderLonghands();

registerApp({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, window.location.host),
  appVersion: 'preview',
  deviceName: 'Browser preview',
  requestTimeoutMs: 20_000,
  fetch: (url, init) => fetch(url, init),
  openWebSocket: (url) => new WebSocket(url),
  generateId: () => crypto.randomUUID(),
  appState: nativeAppState,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  DatePicker: BrowserDatePicker,
  deviceAuthentication: browserDeviceAuthentication,
  dialogs: browserDialogs,
  files: browserFiles,
  haptics: { playFeedback: () => undefined },
  images: browserImages,
  keyValueStorage: AsyncStorage,
  networkStatus: browserNetworkStatus,
  notifications: browserNotifications,
  secureStorage: AsyncStorage,
  sharing: browserSharing,
  toasts: browserToasts,
});
