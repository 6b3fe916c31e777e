import type { Client } from '@invoicing/contract/clients';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { getFieldText } from '../../components/form/field';
import { isUnlisted, RecordField, type RecordPickerProps } from '../../components/form/record-field';
import { useRecordId } from '../../components/form/use-record-id';
import type { CreateFormProps } from '../../components/sheet/record-sheet';
import { SheetForm } from '../../components/sheet/sheet-form';
import { ClientFormFields, useClientForm } from './client-form';
import { useClient, useSaveNewClient } from './queries';
import { useClientSource } from './use-client-source';

/** Chooses or creates an active client. The form value is the client's id. */
export function ClientField<Values extends FieldValues, Output>(
  props: RecordPickerProps<Values, Output, Client>,
): ReactElement {
  const clientId = getFieldText(useWatch({ control: props.control, name: props.name }));
  const source = useClientSource();
  const selectedQuery = useClient(clientId, { isEnabled: isUnlisted(source.query, clientId) });

  return (
    <RecordField
      {...props}
      label="Client"
      selectedItem={selectedQuery.data}
      source={{ ...source, renderCreateForm: (formProps) => <NewClientForm {...formProps} /> }}
    />
  );
}

function NewClientForm({ initialName, onCreated }: CreateFormProps<Client>): ReactElement {
  const id = useRecordId();
  const form = useClientForm({ name: initialName });
  const saveNewClient = useSaveNewClient();

  return (
    <SheetForm
      form={form}
      submitLabel="Save client"
      requiresNetwork={false}
      onSubmit={async (fields) => {
        onCreated(await saveNewClient({ id, ...fields }));
      }}
    >
      <ClientFormFields control={form.control} />
    </SheetForm>
  );
}
