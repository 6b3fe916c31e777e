import type { Invoice } from '@invoicing/contract/invoices';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../dependencies';
import { ClientEmailSheet } from './client-email-sheet';

interface ClientEmailSender {
  /** Calls `sendEmail`, after asking for the client's address if there is none. */
  emailClient: (sendEmail: () => Promise<unknown>, confirmation: string) => void;
  addressSheet: ReactNode;
}

export function useClientEmail({
  clientId,
  clientEmail,
}: Pick<Invoice, 'clientId' | 'clientEmail'>): ClientEmailSender {
  const { toasts } = useDependencies();
  const [pendingEmail, setPendingEmail] = useState<{ onSend: () => Promise<void> } | null>(null);

  function emailClient(sendEmail: () => Promise<unknown>, confirmation: string): void {
    async function onSend(): Promise<void> {
      await sendEmail();
      toasts.showToast(confirmation);
    }
    if (clientEmail === null) {
      setPendingEmail({ onSend });
    } else {
      // The caller shows the error of its mutation.
      onSend().catch(() => undefined);
    }
  }

  return {
    emailClient,
    addressSheet: pendingEmail && (
      <ClientEmailSheet
        {...pendingEmail}
        clientId={clientId}
        onClose={() => {
          setPendingEmail(null);
        }}
      />
    ),
  };
}
