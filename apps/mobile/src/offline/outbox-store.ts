import { z } from 'zod';
import { parseJson } from '../parse-json';
import type { Files } from '../ports/files';
import type { KeyValueStorage } from '../ports/key-value-storage';
import { getImageFileName, type OutboxEntry } from './outbox-entry';

// One key for each entry keeps every value small, and one unreadable value cannot take other entries with it.
const KEY_PREFIX = 'outbox:';

// Only the server validates a body. A stricter rule in a later app version must not drop a stored entry.
const envelopeSchema = z.object({ id: z.string(), sequenceNumber: z.int() });
const storedEntrySchema = z.custom<OutboxEntry>((value) => envelopeSchema.safeParse(value).success);

type EntryUpdater = (current: OutboxEntry | undefined) => OutboxEntry | undefined;

export interface OutboxStore {
  /** Returns the entries, oldest first. The array is replaced on each change. */
  getEntries: () => readonly OutboxEntry[];
  /** Replaces entry `id` with the result of `update`, or removes it for undefined. Resolves once that is durable. */
  updateEntry: (id: string, update: EntryUpdater) => Promise<void>;
  /** Returns the fraction of entry `id` that has been uploaded, or null when no upload is running. */
  getUploadProgress: (id: string) => number | null;
  setUploadProgress: (id: string, fraction: number | null) => void;
  subscribe: (listener: () => void) => () => void;
}

function sortEntries(entries: (OutboxEntry | undefined)[]): OutboxEntry[] {
  return entries
    .filter((entry) => entry !== undefined)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

async function readEntries(storage: KeyValueStorage): Promise<OutboxEntry[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return sortEntries(values.map((value) => storedEntrySchema.safeParse(parseJson(value)).data));
}

export async function loadOutboxStore(storage: KeyValueStorage, files: Files): Promise<OutboxStore> {
  const listeners = new Set<() => void>();
  let entries = await readEntries(storage);
  let upload: { id: string; fraction: number | null } | undefined;
  let lastUpdate = Promise.resolve();

  function notifyListeners(): void {
    for (const listener of listeners) {
      listener();
    }
  }

  async function applyUpdate(id: string, update: EntryUpdater): Promise<void> {
    const current = entries.find((entry) => entry.id === id);
    const next = update(current);
    await (next ? storage.setItem(KEY_PREFIX + id, JSON.stringify(next)) : storage.removeItem(KEY_PREFIX + id));
    entries = sortEntries([...entries.filter((entry) => entry !== current), next]);
    notifyListeners();
    if (!next) {
      files.deleteDurableCopy(getImageFileName(id));
    }
  }

  return {
    getEntries: () => entries,

    updateEntry(id, update) {
      // Updates run one at a time, so that the result of a request cannot overwrite an edit that is being stored.
      const pendingUpdate = lastUpdate.then(() => applyUpdate(id, update));
      lastUpdate = pendingUpdate.catch(() => undefined);
      return pendingUpdate;
    },

    getUploadProgress: (id) => (upload?.id === id ? upload.fraction : null),

    setUploadProgress(id, fraction) {
      upload = { id, fraction };
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
