import { zodResolver } from '@hookform/resolvers/zod';
import { clientFieldsSchema } from '@invoicing/contract/clients';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { TextField } from '../../components/form/text-field';

type ClientFormValues = z.input<typeof clientFieldsSchema>;
type ClientForm = UseFormReturn<ClientFormValues, unknown, z.output<typeof clientFieldsSchema>>;

export function useClientForm({ name, email, phone, address }: ClientFormValues): ClientForm {
  return useForm({
    resolver: zodResolver(clientFieldsSchema),
    defaultValues: { name, email: email ?? '', phone: phone ?? '', address: address ?? '' },
  });
}

export function ClientFormFields({ control }: Pick<ClientForm, 'control'>): ReactElement {
  return (
    <>
      <TextField control={control} name="name" label="Name" type="name" placeholder="Person or company" />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        type="email"
        hint="Invoices and receipts go here."
        isOptional
      />
      <TextField control={control} name="phone" label="Phone" type="phone" isOptional />
      <TextField
        control={control}
        name="address"
        label="Address"
        type="multiline"
        autoComplete="street-address"
        isOptional
      />
    </>
  );
}
