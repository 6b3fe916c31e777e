import type { Invoice } from '@invoicing/contract/invoices';
import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/form-screen';
import { QueryScreen } from '../../../components/screen/query-screen';
import { useInitialEntry } from '../../../session/use-outbox';
import { useInvoice, useUpdateInvoice } from '../queries';
import { copyValues, useInvoiceForm } from './invoice-form';
import { InvoiceFormFields } from './invoice-form-fields';
import { LiveTotals } from './live-totals';
import { NewInvoiceEditor } from './new-invoice-editor';

export function EditInvoiceScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const entry = useInitialEntry('invoice', invoiceId);
  if (entry) {
    return (
      <NewInvoiceEditor
        title="Edit draft"
        entry={entry}
        initialValues={copyValues(entry.body)}
        originalInvoiceId={entry.body.originalInvoiceId}
      />
    );
  }
  return <SyncedDraftScreen invoiceId={invoiceId} />;
}

function SyncedDraftScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const invoiceQuery = useInvoice(invoiceId);
  return (
    <QueryScreen title="Edit draft" query={invoiceQuery}>
      {(invoice) => <DraftEditor invoice={invoice} />}
    </QueryScreen>
  );
}

function DraftEditor({ invoice }: { invoice: Invoice }): ReactElement {
  const form = useInvoiceForm(copyValues(invoice));
  const updateMutation = useUpdateInvoice();
  return (
    <FormScreen
      title={`Edit ${invoice.number}`}
      form={form}
      footer={<LiveTotals control={form.control} />}
      submitLabel="Save changes"
      onSubmit={async (fields, closeForm) => {
        await updateMutation.mutateAsync({ params: { id: invoice.id }, body: fields });
        closeForm();
      }}
    >
      <InvoiceFormFields form={form} isCorrection={invoice.originalInvoiceId !== null} />
    </FormScreen>
  );
}
