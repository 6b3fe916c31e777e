import type { Invoice, SendChannel } from '@invoicing/contract/invoices';
import { formatPaymentRequest, formatReminder } from '@invoicing/domain/invoice-messages';
import type { ReactNode } from 'react';
import { getToday } from '../../components/format-day';
import { getLatestError } from '../../components/get-latest-error';
import { useCopyText } from '../../components/use-copy-text';
import { useDependencies } from '../../dependencies';
import { useClientEmail } from '../clients/use-client-email';
import { useSendInvoice, useSendReminder } from '../invoices/queries';

export interface InvoiceDelivery {
  sendByEmail: () => void;
  shareLink: () => void;
  copyLink: () => void;
  emailReminder: () => void;
  shareReminder: () => void;
  pendingChannel: SendChannel | null;
  mutations: Parameters<typeof getLatestError>[0];
  addressSheet: ReactNode;
}

export function useInvoiceDelivery(invoice: Invoice): InvoiceDelivery {
  const { sharing } = useDependencies();
  const copyText = useCopyText();
  const sendMutation = useSendInvoice();
  const reminderMutation = useSendReminder();
  const { emailClient, addressSheet } = useClientEmail(invoice);
  const params = { id: invoice.id };

  /** A draft's link works only once the draft is sent. */
  function ensureSent(onSent: (sentInvoice: Invoice) => void): void {
    if (invoice.status === 'draft') {
      sendMutation.mutate({ params, body: { channel: 'link' } }, { onSuccess: onSent });
    } else {
      onSent(invoice);
    }
  }

  function shareMessage(message: string): void {
    void sharing.shareText(`Hello ${invoice.clientName},\n\n${message}\n\nView and pay: ${invoice.publicUrl}`);
  }

  return {
    sendByEmail: () => {
      emailClient(() => sendMutation.mutateAsync({ params, body: { channel: 'email' } }), 'Invoice sent');
    },
    shareLink: () => {
      ensureSent((sentInvoice) => {
        shareMessage(formatPaymentRequest(sentInvoice));
      });
    },
    copyLink: () => {
      ensureSent(({ publicUrl }) => void copyText('Link', publicUrl));
    },
    emailReminder: () => {
      emailClient(() => reminderMutation.mutateAsync({ params }), 'Reminder sent');
    },
    shareReminder: () => {
      shareMessage(formatReminder(invoice, getToday()));
    },
    pendingChannel: sendMutation.isPending ? sendMutation.variables.body.channel : null,
    mutations: [sendMutation, reminderMutation],
    addressSheet,
  };
}
