import type { KeyValueStorage } from '../ports/key-value-storage';

/** Returns the part of `storage` that belongs to `profileId`. Another account on the same phone cannot reach it. */
export function createProfileStorage(storage: KeyValueStorage, profileId: string): KeyValueStorage {
  const prefix = `profile:${profileId}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  };
}
