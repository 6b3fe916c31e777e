import { zodResolver } from '@hookform/resolvers/zod';
import type { Invoice } from '@invoicing/contract/invoices';
import { newExternalPaymentSchema } from '@invoicing/contract/payments';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AmountField } from '../../components/form/amount-field';
import { DateField } from '../../components/form/date-field';
import { FormScreen } from '../../components/form/form-screen';
import { SwitchField } from '../../components/form/switch-field';
import { useRecordId } from '../../components/form/use-record-id';
import { getToday } from '../../components/format-day';
import { getLoadedItems } from '../../components/pagination';
import { QueryScreen } from '../../components/screen/query-screen';
import { useInvoice } from '../invoices/queries';
import { useWalletTransactions } from '../wallet/queries';
import { CreditOffers } from './credit-offers';
import { useRecordExternalPayment } from './queries';

export function NewPaymentScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const invoiceQuery = useInvoice(invoiceId);
  const credits = getLoadedItems(useWalletTransactions({ creditType: 'unassigned' }));
  return (
    <QueryScreen title="Mark paid" query={invoiceQuery}>
      {(invoice) => <PaymentEditor invoice={invoice} credits={credits} />}
    </QueryScreen>
  );
}

function PaymentEditor({ invoice, credits }: { invoice: Invoice; credits: WalletTransaction[] }): ReactElement {
  const id = useRecordId();
  const recordMutation = useRecordExternalPayment();
  const form = useForm({
    resolver: zodResolver(newExternalPaymentSchema),
    defaultValues: {
      id,
      amountMinor: invoice.balanceDueMinor,
      receivedDate: getToday(),
      amountNgnKobo: null,
      shouldSendReceipt: true,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title="Mark paid"
      form={form}
      submitLabel="Save payment"
      onSubmit={async (body, closeForm) => {
        await recordMutation.mutateAsync({ params: { id: invoice.id }, body });
        closeForm();
      }}
    >
      {credits.length > 0 && <CreditOffers invoice={invoice} credits={credits} />}
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        currency={invoice.currency}
        hint="Money that came in cash or into another account."
      />
      {invoice.currency !== 'NGN' && (
        <AmountField
          control={control}
          name="amountNgnKobo"
          label="Naira you received"
          hint="Leave this empty to use that day's rate."
          isOptional
        />
      )}
      <DateField control={control} name="receivedDate" label="Date received" maximumDate={getToday()} />
      {invoice.clientEmail !== null && (
        <SwitchField control={control} name="shouldSendReceipt" label="E-mail a receipt" hint={invoice.clientEmail} />
      )}
    </FormScreen>
  );
}
