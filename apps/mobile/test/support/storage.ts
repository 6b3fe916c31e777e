import { waitFor } from '@testing-library/react-native';
import type { FakeDevice } from './fake-device';

function listValues(device: FakeDevice, keyPart: string) {
  return [...device.keyValueStorage.items].filter(([key]) => key.includes(keyPart)).map(([, value]) => value);
}

export function waitForEmptyOutbox(device: FakeDevice) {
  return waitFor(() => expect(listValues(device, ':outbox:')).toEqual([]), { timeout: 60_000 });
}

/** The cache is written at most once a second. */
export function waitForCachedText(device: FakeDevice, text: string) {
  return waitFor(() => expect(listValues(device, ':query-cache').join().includes(text)).toBe(true));
}
