import { useDependencies } from '../../dependencies';
import type { MenuAction } from './action-menu';
import { useCloseScreen } from './close-button';

interface DeleteActionOptions {
  /** A capitalized noun, such as "Client". */
  recordName: string;
  /** Tells the user what else the deletion affects. */
  message: string;
  deleteRecord: (callbacks: { onSuccess: () => void }) => void;
}

/** The Delete item of a detail screen's menu: it asks for a confirmation, deletes, then closes the screen. */
export function useDeleteAction({ recordName, message, deleteRecord }: DeleteActionOptions): MenuAction {
  const { dialogs, toasts } = useDependencies();
  const closeScreen = useCloseScreen();

  async function confirmDeletion(): Promise<void> {
    const title = `Delete this ${recordName.toLowerCase()}?`;
    if (await dialogs.confirmAction({ title, message, confirmLabel: 'Delete', isDestructive: true })) {
      deleteRecord({
        onSuccess: () => {
          toasts.showToast(`${recordName} deleted`);
          closeScreen();
        },
      });
    }
  }

  return {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    requiresNetwork: true,
    onPress: () => void confirmDeletion(),
  };
}
