import type { InvoiceFields } from '@invoicing/contract/invoice-fields';
import type { ReactElement } from 'react';
import { FormScreen } from '../../../components/form/form-screen';
import type { CloseForm } from '../../../components/form/use-discard-guard';
import { useRecordId } from '../../../components/form/use-record-id';
import { OutboxNotice, useDiscardMenu } from '../../../components/outbox-status';
import { useDependencies } from '../../../dependencies';
import type { OutboxEntry } from '../../../offline/outbox-entry';
import { useFindRecordName } from '../../../session/use-find-record-name';
import { useOutbox } from '../../../session/use-outbox';
import { type InvoiceFormValues, useInvoiceForm } from './invoice-form';
import { InvoiceFormFields } from './invoice-form-fields';
import { LiveTotals } from './live-totals';

interface NewInvoiceEditorProps {
  title: string;
  initialValues: InvoiceFormValues;
  originalInvoiceId?: string | null;
  /** The queued draft that is being edited. */
  entry?: OutboxEntry<'invoice'>;
}

/** Saves through the outbox, so it works offline. */
export function NewInvoiceEditor({
  title,
  initialValues,
  originalInvoiceId,
  entry,
}: NewInvoiceEditorProps): ReactElement {
  const { toasts } = useDependencies();
  const outbox = useOutbox();
  const newId = useRecordId();
  const form = useInvoiceForm(initialValues);
  const findName = useFindRecordName();
  const menuActions = useDiscardMenu(entry, 'Draft');

  async function saveDraft(fields: InvoiceFields, closeForm: CloseForm): Promise<void> {
    const body = { ...fields, id: entry?.id ?? newId, originalInvoiceId };
    if (
      (await outbox.saveRecord({ type: 'invoice', body, names: { clientName: findName(body.clientId) } })) === 'synced'
    ) {
      closeForm(`/invoices/${body.id}`);
    } else {
      toasts.showToast('Draft saved on this phone');
      closeForm();
    }
  }

  return (
    <FormScreen
      title={title}
      menuActions={menuActions}
      form={form}
      footer={<LiveTotals control={form.control} />}
      submitLabel="Save draft"
      requiresNetwork={false}
      onSubmit={saveDraft}
    >
      {entry && <OutboxNotice entry={entry} />}
      <InvoiceFormFields form={form} isCorrection={Boolean(originalInvoiceId)} />
    </FormScreen>
  );
}
