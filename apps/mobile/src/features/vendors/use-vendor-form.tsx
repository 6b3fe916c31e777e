import { zodResolver } from '@hookform/resolvers/zod';
import { type Vendor, vendorFieldsSchema } from '@invoicing/contract/vendors';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../components/form/text-field';
import { useRecordId } from '../../components/form/use-record-id';
import { BankAccountFields } from '../banks/bank-account-fields';
import { usePinPrompt } from '../security/use-pin-prompt';
import { useCreateVendor, useUpdateVendor } from './queries';

type VendorFields = z.output<typeof vendorFieldsSchema>;

interface VendorForm {
  form: UseFormReturn<z.input<typeof vendorFieldsSchema>, unknown, VendorFields>;
  fields: ReactElement;
  saveVendor: (fields: VendorFields) => Promise<Vendor>;
}

/** Updates the vendor when it has an id, and otherwise creates it. */
export function useVendorForm({
  id,
  name = '',
  bankCode = '',
  accountNumber = '',
  email,
}: Partial<Vendor>): VendorForm {
  const newId = useRecordId();
  const createMutation = useCreateVendor();
  const updateMutation = useUpdateVendor();
  const { runAuthorized, pinSheet } = usePinPrompt();
  const form = useForm({
    resolver: zodResolver(vendorFieldsSchema),
    defaultValues: { name, bankCode, accountNumber, email: email ?? '' },
  });

  return {
    form,
    saveVendor: (body) =>
      runAuthorized(() =>
        id === undefined
          ? createMutation.mutateAsync({ body: { ...body, id: newId } })
          : updateMutation.mutateAsync({ params: { id }, body }),
      ),
    fields: (
      <>
        <TextField control={form.control} name="name" label="Name" type="name" placeholder="Person or company" />
        <BankAccountFields control={form.control} bankCodeName="bankCode" accountNumberName="accountNumber" />
        <TextField control={form.control} name="email" label="E-mail" type="email" returnKeyType="done" isOptional />
        {pinSheet}
      </>
    ),
  };
}
