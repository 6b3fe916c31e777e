import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { nativeAppState } from './src/adapters/native-app-state';
import { nativeClipboard } from './src/adapters/native-clipboard';
import { NativeDatePicker } from './src/adapters/native-date-picker';
import { nativeDeviceAuthentication } from './src/adapters/native-device-authentication';
import { nativeDialogs } from './src/adapters/native-dialogs';
import { nativeFiles } from './src/adapters/native-files';
import { nativeHaptics } from './src/adapters/native-haptics';
import { nativeImages } from './src/adapters/native-images';
import { nativeNetworkStatus } from './src/adapters/native-network-status';
import { nativeNotifications } from './src/adapters/native-notifications';
import { nativeSecureStorage } from './src/adapters/native-secure-storage';
import { nativeSharing } from './src/adapters/native-sharing';
import { nativeToasts } from './src/adapters/native-toasts';
import { resolveApiUrl } from './src/api/resolve-api-url';
import { registerApp } from './src/register-app';

registerApp({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  deviceName: Constants.deviceName ?? 'Phone',
  requestTimeoutMs: 15_000,
  fetch: (url, init) => fetch(url, init),
  openWebSocket: (url) => new WebSocket(url),
  generateId: randomUUID,
  appState: nativeAppState,
  clipboard: nativeClipboard,
  DatePicker: NativeDatePicker,
  deviceAuthentication: nativeDeviceAuthentication,
  dialogs: nativeDialogs,
  files: nativeFiles,
  haptics: nativeHaptics,
  images: nativeImages,
  keyValueStorage: AsyncStorage,
  networkStatus: nativeNetworkStatus,
  notifications: nativeNotifications,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
  toasts: nativeToasts,
});
