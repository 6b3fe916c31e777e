import { randomUUID } from 'node:crypto';
import type { DeviceAuthenticationResult } from '../../src/ports/device-authentication';
import type { LocalFile } from '../../src/ports/files';
import { FakeDatePicker } from './fakes/fake-date-picker';
import { createFakeDialogs } from './fakes/fake-dialogs';
import { createFakeFiles } from './fakes/fake-files';
import { createFakeImages } from './fakes/fake-images';
import { createFakeNetwork } from './fakes/fake-network';
import { createFakeNotifications } from './fakes/fake-notifications';
import { createFakeStorage } from './fakes/fake-storage';
import { recordTap } from './tap-counter';

function createFakeAppState() {
  const listeners = new Set<(isInForeground: boolean) => void>();
  return {
    setInForeground: (isInForeground: boolean) => listeners.forEach((listener) => listener(isInForeground)),
    subscribe(listener: (isInForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) };
}

function createFakeDeviceAuthentication() {
  const deviceAuthentication = {
    result: 'authenticated' as DeviceAuthenticationResult,
    promptMessages: [] as string[],
    async authenticateUser(promptMessage: string) {
      recordTap();
      deviceAuthentication.promptMessages.push(promptMessage);
      return deviceAuthentication.result;
    },
  };
  return deviceAuthentication;
}

function createFakeHaptics() {
  const playedTypes: string[] = [];
  return { playedTypes, playFeedback: (type: string) => void playedTypes.push(type) };
}

function createFakeSharing() {
  const sharedTexts: string[] = [];
  const sharedFiles: LocalFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text: string) => void sharedTexts.push(text),
    shareFile: async (file: LocalFile) => void sharedFiles.push(file),
  };
}

function createFakeToasts() {
  const titles: string[] = [];
  return { titles, showToast: (title: string) => void titles.push(title) };
}

/** One phone: the app's dependencies, with the controls and records that tests need. Its state survives a restart. */
export function createFakeDevice() {
  const network = createFakeNetwork();
  const files = createFakeFiles(network.fetch);
  return {
    apiUrl: process.env.TEST_API_URL,
    appVersion: '1.0.0',
    deviceName: 'Test phone',
    requestTimeoutMs: 30_000,
    fetch: network.fetch,
    openWebSocket: network.openWebSocket,
    generateId: () => randomUUID(),
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    DatePicker: FakeDatePicker,
    deviceAuthentication: createFakeDeviceAuthentication(),
    dialogs: createFakeDialogs(),
    files,
    haptics: createFakeHaptics(),
    images: createFakeImages(files.writeCacheFile),
    keyValueStorage: createFakeStorage(),
    network,
    networkStatus: network,
    notifications: createFakeNotifications(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    toasts: createFakeToasts(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
