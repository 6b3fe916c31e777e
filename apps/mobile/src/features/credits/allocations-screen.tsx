import { zodResolver } from '@hookform/resolvers/zod';
import type { TransactionDetail } from '@invoicing/contract/credits';
import type { InvoiceSummary } from '@invoicing/contract/invoices';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { AmountField } from '../../components/form/amount-field';
import { FormScreen } from '../../components/form/form-screen';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { QueryScreen } from '../../components/screen/query-screen';
import { RecordSheet } from '../../components/sheet/record-sheet';
import { Summary } from '../../components/summary';
import { useDisclosure } from '../../components/use-disclosure';
import { ValueRow } from '../../components/value-row';
import { useInvoice } from '../invoices/queries';
import { useInvoiceSource } from '../invoices/use-invoice-source';
import { addInvoiceRow, allocationFormSchema, calculateRemainderKobo, listAllocationRows } from './allocation-rows';
import { useCredit, useReplaceAllocations } from './queries';

const TITLE = 'Assign to invoices';

/** With `invoiceId`, that invoice is already chosen. */
export function AllocationsScreen({ creditId, invoiceId }: { creditId: string; invoiceId?: string }): ReactElement {
  const creditQuery = useCredit(creditId);
  const invoiceQuery = useInvoice(invoiceId ?? '', { isEnabled: invoiceId !== undefined });
  return (
    <QueryScreen title={TITLE} query={creditQuery}>
      {(credit) => <AllocationsEditor credit={credit} initialInvoice={invoiceQuery.data} />}
    </QueryScreen>
  );
}

function AllocationsEditor({
  credit,
  initialInvoice,
}: {
  credit: TransactionDetail;
  initialInvoice?: InvoiceSummary;
}): ReactElement {
  const sheet = useDisclosure();
  const invoiceSource = useInvoiceSource('outstanding');
  const allocationMutation = useReplaceAllocations();
  const savedRows = listAllocationRows(credit);
  const form = useForm({
    resolver: zodResolver(allocationFormSchema),
    defaultValues: { rows: initialInvoice ? addInvoiceRow(credit, savedRows, initialInvoice) : savedRows },
  });
  const { control } = form;
  const { fields, remove, replace } = useFieldArray({ control, name: 'rows' });
  const remainderKobo = calculateRemainderKobo(credit, useWatch({ control, name: 'rows' }));

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save"
      footer={
        <ValueRow
          label={remainderKobo < 0 ? 'More than came in' : 'Left unassigned'}
          value={formatMoney(Math.abs(remainderKobo))}
          valueColor={remainderKobo < 0 ? 'danger' : 'text'}
        />
      }
      onSubmit={async ({ rows }, closeForm) => {
        await allocationMutation.mutateAsync({ params: { id: credit.id }, body: { allocations: rows } });
        closeForm();
      }}
    >
      <Summary label={joinDetails(credit.counterpartyName, formatDay(credit.date))} amountMinor={credit.amountKobo} />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <AmountField control={control} name={`rows.${index}.amountKobo`} label={field.label} />
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${field.label}`}
            variant="text"
            onPress={() => {
              remove(index);
            }}
          />
        </Card>
      ))}
      <Button
        label={fields.length === 0 ? 'Choose an invoice' : 'Add another invoice'}
        icon="add"
        variant="secondary"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <RecordSheet
          source={invoiceSource}
          onClose={sheet.close}
          onSelect={(invoice) => {
            replace(addInvoiceRow(credit, form.getValues('rows'), invoice));
          }}
        />
      )}
    </FormScreen>
  );
}
