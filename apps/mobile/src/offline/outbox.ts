import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';
import { UserFacingError } from '../api/error-messages';
import type { Dependencies } from '../dependencies';
import type { LocalImage } from '../ports/images';
import { getImageFileName, hasReference, type OutboxEntry, type OutboxWrite, type RecordWrite } from './outbox-entry';
import type { OutboxStore } from './outbox-store';
import { createOutboxSync } from './outbox-sync';

/** The share of the request timeout for which a form waits for the server before it closes with a queued record. */
const SAVE_WAIT_FRACTION = 0.25;

export interface NewImage extends LocalImage {
  id: string;
}

export interface Outbox extends Pick<OutboxStore, 'getEntries' | 'getUploadProgress' | 'subscribe'> {
  /**
   * Stores a new record, or replaces the entry that has its id, then waits briefly for the server if the app is online.
   * Rejects with the server's error when the record is refused meanwhile, so that the form can stay open.
   * `images` belong to an expense, and upload after it.
   */
  saveRecord: (write: RecordWrite, images?: readonly NewImage[]) => Promise<'synced' | 'queued'>;
  /** Resolves once `images` are stored. They upload in the background. */
  saveImages: (expenseId: string, images: readonly NewImage[]) => Promise<void>;
  /** Also discards the entry's receipt images. */
  discardEntry: (entry: OutboxEntry) => Promise<void>;
  stopSync: () => void;
  eraseEntries: () => Promise<void>;
}

interface OutboxOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  store: OutboxStore;
}

function throwStorageError(cause: unknown): never {
  throw new UserFacingError("We couldn't save this on your phone. Free up some space and try again.", { cause });
}

export function startOutbox(
  { files, requestTimeoutMs }: Dependencies,
  { apiClient, queryClient, store }: OutboxOptions,
): Outbox {
  const sync = createOutboxSync({ apiClient, files, queryClient, store });
  // An entry can sync and leave the store while its editor is open, so its id is remembered beyond that.
  const knownIds = new Set(store.getEntries().map((entry) => entry.id));

  async function enqueueWrite(write: OutboxWrite): Promise<void> {
    const { id } = write.body;
    await store.updateEntry(id, (current) => ({
      ...write,
      id,
      sequenceNumber: current?.sequenceNumber ?? (store.getEntries().at(-1)?.sequenceNumber ?? 0) + 1,
      status: 'queued',
      rejectionReason: null,
      isEdited: knownIds.has(id),
    }));
    knownIds.add(id);
  }

  async function enqueueImages(expenseId: string, images: readonly NewImage[]): Promise<void> {
    for (const { id, uri, width, height } of images) {
      await files.saveDurableCopy(uri, getImageFileName(id));
      await enqueueWrite({ type: 'image', body: { id, expenseId, width, height } });
      sync.startSync();
    }
  }

  async function removeEntries(predicate: (entry: OutboxEntry) => boolean): Promise<void> {
    const entries = store.getEntries().filter(predicate);
    await Promise.all(entries.map(({ id }) => store.updateEntry(id, () => undefined)));
  }

  function removeImages(expenseId: string): Promise<void> {
    return removeEntries((entry) => entry.type === 'image' && hasReference(entry, expenseId));
  }

  sync.startSync();

  return {
    getEntries: store.getEntries,
    getUploadProgress: store.getUploadProgress,
    subscribe: store.subscribe,
    stopSync: sync.stopSync,
    eraseEntries: () => removeEntries(() => true),

    async saveRecord(write, images = []) {
      const { id } = write.body;
      const wasInOutbox = store.getEntries().some((entry) => entry.id === id);
      await enqueueWrite(write).catch(throwStorageError);
      const pendingOutcome = sync.waitForOutcome(id, requestTimeoutMs * SAVE_WAIT_FRACTION);
      await enqueueImages(id, images).catch(throwStorageError);
      const outcome = await pendingOutcome;
      if (outcome.status !== 'rejected') {
        return outcome.status;
      }
      if (!wasInOutbox) {
        await removeImages(id);
        await removeEntries((entry) => entry.id === id);
      }
      throw outcome.error;
    },

    saveImages: (expenseId, images) => enqueueImages(expenseId, images).catch(throwStorageError),

    async discardEntry(entry) {
      await removeImages(entry.id);
      await store.updateEntry(entry.id, (current = entry) =>
        current.status === 'rejected' ? undefined : { ...current, status: 'discarded' },
      );
      sync.startSync();
    },
  };
}
