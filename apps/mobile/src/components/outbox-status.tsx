import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/error-messages';
import { useDependencies } from '../dependencies';
import type { OutboxEntry } from '../offline/outbox-entry';
import { useOutbox, useQueuedEntries } from '../session/use-outbox';
import type { BadgeProps } from './badge';
import { Notice } from './notice';
import type { MenuAction } from './screen/action-menu';

export const OUTBOX_BADGES: Record<OutboxEntry['status'], BadgeProps> = {
  queued: { label: 'Queued', tone: 'neutral' },
  rejected: { label: 'Not saved', tone: 'danger' },
  discarded: { label: 'Discarded', tone: 'neutral' },
};

/** Says why `entry` is not on the server yet. Renders nothing once it has synced. */
export function OutboxNotice({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const currentEntry = useQueuedEntries(entry.type).find(({ id }) => id === entry.id);
  if (currentEntry === undefined) {
    return null;
  }
  return currentEntry.rejectionReason === null ? (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      title="Queued"
      message="Saved on this phone. It will sync when you're online."
    />
  ) : (
    <Notice tone="danger" title="Not saved to your account" message={currentEntry.rejectionReason} />
  );
}

/**
 * Returns the `menuActions` of the FormScreen that edits `entry`: a Discard item, or none without an entry.
 * `recordName` is a capitalized noun, such as "Draft".
 */
export function useDiscardMenu(
  entry: OutboxEntry | undefined,
  recordName: string,
): (closeScreen: () => void) => MenuAction[] {
  const { dialogs, toasts } = useDependencies();
  const outbox = useOutbox();

  async function confirmDiscard(discardedEntry: OutboxEntry, closeScreen: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Discard this ${recordName.toLowerCase()}?`,
      message: "It's saved only on this phone. You can't undo this.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await outbox.discardEntry(discardedEntry);
      toasts.showToast(`${recordName} discarded`);
      closeScreen();
    } catch (error) {
      dialogs.showAlert({ title: "We couldn't discard this", message: getErrorMessage(error) });
    }
  }

  return (closeScreen) =>
    entry
      ? [
          {
            label: 'Discard',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => void confirmDiscard(entry, closeScreen),
          },
        ]
      : [];
}
