import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { getErrorCode, getFieldErrors, isTransientError } from '../api/api-error';
import { createBackoffTimer } from '../api/backoff-timer';
import { getErrorMessage } from '../api/error-messages';
import { invalidateQueries } from '../api/invalidation';
import { hasReference, type OutboxEntry } from './outbox-entry';
import { sendEntry, type OutboxContext } from './send-entry';

type SyncOutcome = { status: 'synced' } | { status: 'queued' | 'rejected'; error?: unknown };

export interface OutboxSync {
  startSync: () => void;
  /** Starts a sync and resolves to the outcome of entry `id`, or to "queued" when there is none within `timeoutMs`. */
  waitForOutcome: (id: string, timeoutMs: number) => Promise<SyncOutcome>;
  stopSync: () => void;
}

function findNextEntry(entries: readonly OutboxEntry[], skippedEntries: Set<OutboxEntry>): OutboxEntry | undefined {
  return entries.find(
    (entry) =>
      entry.status !== 'rejected' && !skippedEntries.has(entry) && !entries.some(({ id }) => hasReference(entry, id)),
  );
}

async function attemptEntry(context: OutboxContext, entry: OutboxEntry): Promise<SyncOutcome> {
  try {
    await sendEntry(context, entry);
    return { status: 'synced' };
  } catch (error) {
    const canRetry = isTransientError(error) || getErrorCode(error) === 'unauthenticated';
    return { status: canRetry ? 'queued' : 'rejected', error };
  }
}

function applyOutcome(entry: OutboxEntry, outcome: SyncOutcome): OutboxEntry | undefined {
  if (outcome.status === 'synced' || entry.status === 'discarded') {
    return undefined;
  }
  const rejectionReason = Object.values(getFieldErrors(outcome.error))[0] ?? getErrorMessage(outcome.error);
  return { ...entry, status: 'rejected', rejectionReason };
}

async function refetchVisibleQueries(queryClient: QueryClient): Promise<void> {
  await invalidateQueries(queryClient);
  // The server's event for the same write can cancel that refetch and start another.
  await queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

/** Sends the entries in order, one at a time, whenever the app is online. */
export function createOutboxSync(context: OutboxContext): OutboxSync {
  const { store, queryClient } = context;
  const retryTimer = createBackoffTimer(startSync);
  const outcomeListeners = new Map<string, (outcome: SyncOutcome) => void>();
  let isSyncing = false;
  let isStopped = false;

  async function recordOutcome(entry: OutboxEntry, outcome: SyncOutcome): Promise<void> {
    retryTimer.resetBackoff();
    const pendingRefetch = refetchVisibleQueries(queryClient);
    // Unless a form is waiting, the queued row stays until the list on the screen has the record that replaces it.
    if (!outcomeListeners.has(entry.id)) {
      await pendingRefetch;
    }
    // An entry that was edited or discarded during the request is another object, and has yet to be sent.
    await store.updateEntry(entry.id, (current) => (current === entry ? applyOutcome(entry, outcome) : current));
    if (!store.getEntries().some(({ id, status }) => id === entry.id && status === 'queued')) {
      outcomeListeners.get(entry.id)?.(outcome);
    }
  }

  async function syncEntries(): Promise<void> {
    const skippedEntries = new Set<OutboxEntry>();
    isSyncing = true;
    try {
      while (!isStopped && onlineManager.isOnline()) {
        const entry = findNextEntry(store.getEntries(), skippedEntries);
        if (entry === undefined) {
          return;
        }
        const outcome = await attemptEntry(context, entry);
        if (outcome.status !== 'queued') {
          await recordOutcome(entry, outcome);
        } else if (getErrorCode(outcome.error) === 'internal_error') {
          // A server fault that only this entry triggers must not hold up the others.
          skippedEntries.add(entry);
        } else {
          return;
        }
      }
    } finally {
      finishSync();
    }
  }

  function finishSync(): void {
    isSyncing = false;
    for (const listener of outcomeListeners.values()) {
      listener({ status: 'queued' });
    }
    if (!isStopped && onlineManager.isOnline() && findNextEntry(store.getEntries(), new Set())) {
      retryTimer.scheduleRetry();
    }
  }

  function startSync(): void {
    if (!isSyncing) {
      syncEntries().catch(console.error);
    }
  }

  const unsubscribeFromOnline = onlineManager.subscribe(startSync);
  const unsubscribeFromFocus = focusManager.subscribe(startSync);

  return {
    startSync,

    waitForOutcome: (id, timeoutMs) =>
      new Promise((resolve) => {
        const timer = setTimeout(handleOutcome, timeoutMs, { status: 'queued' });
        function handleOutcome(outcome: SyncOutcome): void {
          clearTimeout(timer);
          outcomeListeners.delete(id);
          resolve(outcome);
        }
        outcomeListeners.set(id, handleOutcome);
        startSync();
      }),

    stopSync() {
      isStopped = true;
      retryTimer.resetBackoff();
      unsubscribeFromOnline();
      unsubscribeFromFocus();
    },
  };
}
