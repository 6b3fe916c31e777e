import { useDependencies } from '../dependencies';

/** Returns a function that asks whether to discard unsaved input, and calls `onDiscard` if the user agrees. */
export function useConfirmDiscard(): (onDiscard: () => void) => Promise<void> {
  const { dialogs } = useDependencies();
  return async (onDiscard) => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard changes?',
      message: "What you entered here won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  };
}
