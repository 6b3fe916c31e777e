import type { Invoice } from '@invoicing/contract/invoices';
import type { Payment } from '@invoicing/contract/payments';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { getLatestError } from '../../components/get-latest-error';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { ErrorNotice } from '../../components/notice';
import { SectionHeading } from '../../components/section-heading';
import { useConfirmation } from '../../components/use-confirmation';
import { useLinkTo } from '../../components/use-link-to';
import { SPACING } from '../../theme/metrics';
import { useClientEmail } from '../clients/use-client-email';
import { useReceiptPdf, useReverseExternalPayment, useSendReceipt } from './queries';

export function PaymentList({ invoice }: { invoice: Invoice }): ReactElement | null {
  if (invoice.payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Payments" />
      <ListCard>
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </ListCard>
    </>
  );
}

interface PaymentRowProps {
  invoice: Invoice;
  payment: Payment;
}

function PaymentRow({ invoice, payment }: PaymentRowProps): ReactElement {
  const receiptPdf = useReceiptPdf();
  const { currency } = invoice;
  const amountText = formatMoney(payment.amountMinor, currency);
  const pdfInput = { params: { id: payment.id }, fileName: `Receipt ${invoice.number} ${payment.receivedDate}.pdf` };
  const subtitle = joinDetails(
    formatDay(payment.receivedDate),
    payment.source === 'external' && 'outside the wallet',
    payment.receiptSentAt !== null && 'receipt sent',
    currency !== 'NGN' && `${formatMoney(payment.amountNgnKobo)} at ${formatStoredRate(payment, currency)}`,
  );

  return (
    <View>
      <ListRow
        avatar={{ icon: 'arrow-down' }}
        title={amountText}
        subtitle={subtitle}
        isMultiline
        trailing={
          <>
            <IconButton
              icon="document-text-outline"
              color="primary"
              accessibilityLabel={`View receipt for ${amountText}`}
              requiresNetwork
              isLoading={receiptPdf.pendingAction === 'view'}
              onPress={() => {
                receiptPdf.viewFile(pdfInput);
              }}
            />
            <IconButton
              icon="share-outline"
              color="primary"
              accessibilityLabel={`Share receipt for ${amountText}`}
              requiresNetwork
              isLoading={receiptPdf.pendingAction === 'share'}
              onPress={() => {
                receiptPdf.shareFile(pdfInput);
              }}
            />
          </>
        }
      />
      <ErrorNotice error={receiptPdf.error} />
      <PaymentActions invoice={invoice} payment={payment} />
    </View>
  );
}

function PaymentActions({ invoice, payment }: PaymentRowProps): ReactElement {
  const linkTo = useLinkTo();
  const confirmFirst = useConfirmation();
  const sendMutation = useSendReceipt();
  const reverseMutation = useReverseExternalPayment();
  const { emailClient, addressSheet } = useClientEmail(invoice);
  const confirmUndo = confirmFirst(
    {
      title: 'Undo this payment?',
      message: 'Your client will owe this amount again.',
      confirmLabel: 'Undo',
      isDestructive: true,
    },
    () => {
      reverseMutation.mutate({ params: { id: payment.id } });
    },
  );

  return (
    <>
      <ErrorNotice error={getLatestError([sendMutation, reverseMutation])} />
      <View style={styles.actions}>
        <Button
          label="E-mail receipt"
          variant="text"
          requiresNetwork
          isLoading={sendMutation.isPending}
          onPress={() => {
            emailClient(() => sendMutation.mutateAsync({ body: { paymentId: payment.id } }), 'Receipt sent');
          }}
        />
        {payment.walletTransactionId === null ? (
          <Button
            label="Undo"
            accessibilityLabel="Undo payment"
            variant="text"
            requiresNetwork
            isLoading={reverseMutation.isPending}
            onPress={confirmUndo}
          />
        ) : (
          <Button
            label="Reassign"
            variant="text"
            requiresNetwork
            onPress={linkTo(`/credits/${payment.walletTransactionId}/edit`)}
          />
        )}
      </View>
      {addressSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // The labels line up with the row's text.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.lg, marginLeft: 55 },
});
