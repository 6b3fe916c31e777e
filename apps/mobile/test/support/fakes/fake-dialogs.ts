import { act, waitFor } from '@testing-library/react-native';
import type { ConfirmationOptions, DialogContent } from '../../../src/ports/dialogs';
import { recordTap } from '../tap-counter';

export function createFakeDialogs() {
  const openConfirmations: { options: ConfirmationOptions; resolve: (isConfirmed: boolean) => void }[] = [];
  const alerts: DialogContent[] = [];

  return {
    alerts,

    /** Waits for a confirmation dialog, presses its button `label`, and returns the dialog's content. */
    async pressButton(label: string) {
      await waitFor(() => expect(openConfirmations).toHaveLength(1));
      const [{ options, resolve }] = openConfirmations.splice(0);
      expect([options.confirmLabel, options.cancelLabel ?? 'Cancel']).toContain(label);
      recordTap();
      await act(async () => resolve(label === options.confirmLabel));
      return options;
    },

    confirmAction: (options: ConfirmationOptions) =>
      new Promise<boolean>((resolve) => openConfirmations.push({ options, resolve })),
    showAlert: (content: DialogContent) => void alerts.push(content),
  };
}
