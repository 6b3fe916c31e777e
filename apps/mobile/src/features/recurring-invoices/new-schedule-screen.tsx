import { zodResolver } from '@hookform/resolvers/zod';
import { type NewRecurringInvoice, newRecurringInvoiceSchema } from '@invoicing/contract/recurring-invoices';
import { addMonths } from '@invoicing/domain/dates';
import { FREQUENCIES } from '@invoicing/domain/recurrence';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DateField } from '../../components/form/date-field';
import { FormScreen } from '../../components/form/form-screen';
import { RecordField } from '../../components/form/record-field';
import { SegmentedField } from '../../components/form/segmented-field';
import { SwitchField } from '../../components/form/switch-field';
import { useRecordId } from '../../components/form/use-record-id';
import { getToday } from '../../components/format-day';
import { useInvoice } from '../invoices/queries';
import { useInvoiceSource } from '../invoices/use-invoice-source';
import { useCreateSchedule } from './queries';
import { FREQUENCY_LABELS, SEND_SWITCH } from './schedule-labels';

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

export function NewScheduleScreen({ invoiceId = '' }: { invoiceId?: string }): ReactElement {
  const id = useRecordId();
  const invoiceSource = useInvoiceSource();
  const invoiceQuery = useInvoice(invoiceId, { isEnabled: invoiceId !== '' });
  const createMutation = useCreateSchedule();
  const form = useForm<NewRecurringInvoice>({
    resolver: zodResolver(newRecurringInvoiceSchema),
    defaultValues: { id, invoiceId, frequency: 'monthly', startDate: addMonths(getToday(), 1), shouldSend: false },
  });
  const { control } = form;

  return (
    <FormScreen
      title="Repeat an invoice"
      form={form}
      submitLabel="Start repeating"
      onSubmit={async (body, closeForm) => {
        await createMutation.mutateAsync({ body });
        closeForm(`/recurring-invoices/${id}`);
      }}
    >
      <RecordField
        control={control}
        name="invoiceId"
        label="Invoice to copy"
        hint="Each new invoice gets its client, items and time to pay."
        source={invoiceSource}
        selectedItem={invoiceQuery.data}
      />
      <SegmentedField control={control} name="frequency" label="How often" options={FREQUENCY_OPTIONS} />
      <DateField control={control} name="startDate" label="First invoice on" minimumDate={getToday()} />
      <SwitchField {...SEND_SWITCH} control={control} name="shouldSend" />
    </FormScreen>
  );
}
