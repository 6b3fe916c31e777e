import { zodResolver } from '@hookform/resolvers/zod';
import { type NewAdjustment, newAdjustmentSchema } from '@invoicing/contract/adjustments';
import type { Invoice } from '@invoicing/contract/invoices';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AmountField } from '../../components/form/amount-field';
import { DateField } from '../../components/form/date-field';
import { FormScreen } from '../../components/form/form-screen';
import { SegmentedField } from '../../components/form/segmented-field';
import { useRecordId } from '../../components/form/use-record-id';
import { getToday } from '../../components/format-day';
import { QueryScreen } from '../../components/screen/query-screen';
import { useInvoice } from '../invoices/queries';
import { useCreateAdjustment } from './queries';

const TYPE_OPTIONS = [
  { value: 'withholding_tax', label: 'Tax deducted' },
  { value: 'write_off', label: 'Write off' },
];

const TYPE_HINTS = {
  withholding_tax: 'Tax that your client paid to the government for you. It counts towards your own tax.',
  write_off: "Money that you no longer expect. It doesn't count as income.",
};

export function NewAdjustmentScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const invoiceQuery = useInvoice(invoiceId);
  return (
    <QueryScreen title="Settle without payment" query={invoiceQuery}>
      {(invoice) => <AdjustmentEditor invoice={invoice} />}
    </QueryScreen>
  );
}

function AdjustmentEditor({ invoice }: { invoice: Invoice }): ReactElement {
  const id = useRecordId();
  const createMutation = useCreateAdjustment();
  const form = useForm<NewAdjustment>({
    resolver: zodResolver(newAdjustmentSchema),
    defaultValues: { id, adjustmentType: 'withholding_tax', amountMinor: invoice.balanceDueMinor, date: getToday() },
  });
  const { control } = form;
  const adjustmentType = useWatch({ control, name: 'adjustmentType' });

  return (
    <FormScreen
      title="Settle without payment"
      form={form}
      submitLabel="Save"
      onSubmit={async (body, closeForm) => {
        await createMutation.mutateAsync({ params: { id: invoice.id }, body });
        closeForm();
      }}
    >
      <SegmentedField
        control={control}
        name="adjustmentType"
        label="Reason"
        options={TYPE_OPTIONS}
        hint={TYPE_HINTS[adjustmentType]}
      />
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        currency={invoice.currency}
        hint={`${formatMoney(invoice.balanceDueMinor, invoice.currency)} is left on ${invoice.number}.`}
      />
      <DateField control={control} name="date" label="Date" maximumDate={getToday()} />
    </FormScreen>
  );
}
