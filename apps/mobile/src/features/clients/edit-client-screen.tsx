import type { Client } from '@invoicing/contract/clients';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useInitialEntry } from '../../session/use-outbox';
import { ClientFormFields, useClientForm } from './client-form';
import { NewClientScreen } from './new-client-screen';
import { useClient, useUpdateClient } from './queries';

export function EditClientScreen({ clientId }: { clientId: string }): ReactElement {
  const entry = useInitialEntry('client', clientId);
  return entry ? <NewClientScreen entry={entry} /> : <SyncedClientScreen clientId={clientId} />;
}

function SyncedClientScreen({ clientId }: { clientId: string }): ReactElement {
  const clientQuery = useClient(clientId);
  return (
    <QueryScreen title="Edit client" query={clientQuery}>
      {(client) => <ClientEditor client={client} />}
    </QueryScreen>
  );
}

function ClientEditor({ client }: { client: Client }): ReactElement {
  const form = useClientForm(client);
  const updateMutation = useUpdateClient();

  return (
    <FormScreen
      title="Edit client"
      form={form}
      submitLabel="Save changes"
      onSubmit={async (fields, closeForm) => {
        await updateMutation.mutateAsync({ params: { id: client.id }, body: fields });
        closeForm();
      }}
    >
      <ClientFormFields control={form.control} />
    </FormScreen>
  );
}
