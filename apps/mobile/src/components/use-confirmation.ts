import { useDependencies } from '../dependencies';
import type { ConfirmationOptions } from '../ports/dialogs';

/** Returns a factory of press handlers that call `onConfirm` once the user agrees in a dialog. */
export function useConfirmation(): (options: ConfirmationOptions, onConfirm: () => void) => () => void {
  const { dialogs } = useDependencies();
  return (options, onConfirm) => () => {
    void dialogs.confirmAction(options).then((isConfirmed) => {
      if (isConfirmed) {
        onConfirm();
      }
    });
  };
}
