import { getErrorMessage } from '../api/error-messages';
import { useDependencies } from '../dependencies';
import { useSession, useSessionContext } from './use-session';

interface SignOutActions {
  /** Asks first, with a warning when unsynced entries would be lost. */
  confirmSignOut: () => Promise<void>;
  signOut: () => Promise<void>;
}

function formatSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) {
    return 'Your records stay safe in your account.';
  }
  const [subject, pronoun] = unsyncedCount === 1 ? ['1 item is', 'it'] : [`${unsyncedCount} items are`, 'them'];
  return `${subject} saved only on this phone. If you sign out now, you will lose ${pronoun}.`;
}

export function useSignOut(): SignOutActions {
  const { dialogs } = useDependencies();
  const { manager } = useSessionContext();
  const session = useSession();

  async function signOut(): Promise<void> {
    try {
      await manager.signOut(session);
    } catch (error) {
      dialogs.showAlert({ title: "We couldn't finish signing you out", message: getErrorMessage(error) });
    }
  }

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = session.outbox.getEntries().filter((entry) => entry.status !== 'discarded').length;
    const message = formatSignOutMessage(unsyncedCount);
    if (await dialogs.confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true })) {
      await signOut();
    }
  }

  return { confirmSignOut, signOut };
}
