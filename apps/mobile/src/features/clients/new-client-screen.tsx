import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { useRecordId } from '../../components/form/use-record-id';
import { OutboxNotice, useDiscardMenu } from '../../components/outbox-status';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { ClientFormFields, useClientForm } from './client-form';
import { useSaveNewClient } from './queries';

/** With `entry`, edits a client that is not on the server yet. */
export function NewClientScreen({ entry }: { entry?: OutboxEntry<'client'> }): ReactElement {
  const newId = useRecordId();
  const form = useClientForm(entry?.body ?? { name: '' });
  const saveNewClient = useSaveNewClient();
  const menuActions = useDiscardMenu(entry, 'Client');

  return (
    <FormScreen
      title={entry ? 'Edit client' : 'New client'}
      menuActions={menuActions}
      form={form}
      submitLabel="Save client"
      requiresNetwork={false}
      onSubmit={async (fields, closeForm) => {
        await saveNewClient({ id: entry?.id ?? newId, ...fields });
        closeForm();
      }}
    >
      {entry && <OutboxNotice entry={entry} />}
      <ClientFormFields control={form.control} />
    </FormScreen>
  );
}
