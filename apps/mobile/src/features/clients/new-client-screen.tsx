import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { useRecordId } from '../../components/form/use-record-id';
import { ClientFormFields, useClientForm } from './client-form';
import { useCreateClient } from './queries';

export function NewClientScreen(): ReactElement {
  const id = useRecordId();
  const form = useClientForm({ name: '' });
  const createMutation = useCreateClient();

  return (
    <FormScreen
      title="New client"
      form={form}
      submitLabel="Save client"
      onSubmit={async (fields, closeForm) => {
        await createMutation.mutateAsync({ body: { id, ...fields } });
        closeForm();
      }}
    >
      <ClientFormFields control={form.control} />
    </FormScreen>
  );
}
