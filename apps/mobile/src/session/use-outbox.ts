import { useMemo, useState, useSyncExternalStore } from 'react';
import { useDependencies } from '../dependencies';
import type { Outbox } from '../offline/outbox';
import { getImageFileName, type OutboxEntry, type OutboxType } from '../offline/outbox-entry';
import { useSession } from './use-session';

export function useOutbox(): Outbox {
  return useSession().outbox;
}

/** Returns the queued and rejected entries of `type`, newest first. */
export function useQueuedEntries<Type extends OutboxType>(type: Type): OutboxEntry<Type>[] {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return useMemo(
    () =>
      entries
        .filter((entry): entry is OutboxEntry<Type> => entry.type === type && entry.status !== 'discarded')
        .reverse(),
    [entries, type],
  );
}

/** Returns entry `id` as it was when the component mounted, so that its editor keeps its input when the entry syncs. */
export function useInitialEntry<Type extends OutboxType>(type: Type, id: string): OutboxEntry<Type> | undefined {
  const entries = useQueuedEntries(type);
  const [initialEntry] = useState(() => entries.find((entry) => entry.id === id));
  return initialEntry;
}

/** Returns the queued and rejected receipt images of `expenseId`, oldest first. */
export function useQueuedImages(expenseId: string): (OutboxEntry<'image'> & { uri: string })[] {
  const { files } = useDependencies();
  return useQueuedEntries('image')
    .filter((entry) => entry.body.expenseId === expenseId)
    .map((entry) => ({ ...entry, uri: files.getDurableUri(getImageFileName(entry.id)) }))
    .reverse();
}

/** Returns the fraction of receipt image `id` that has been uploaded, or null while it waits. */
export function useUploadProgress(id: string): number | null {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getUploadProgress(id));
}
