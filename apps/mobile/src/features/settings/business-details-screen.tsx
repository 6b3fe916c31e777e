import { profileChangesSchema } from '@invoicing/contract/profile';
import type { ReactElement } from 'react';
import { TextField } from '../../components/form/text-field';
import { SettingsFormScreen } from './settings-form-screen';

const schema = profileChangesSchema.pick({
  businessName: true,
  phone: true,
  address: true,
  taxId: true,
  registrationNumber: true,
});

export function BusinessDetailsScreen(): ReactElement {
  return (
    <SettingsFormScreen
      title="Business details"
      schema={schema}
      getValues={({ businessName, phone, address, taxId, registrationNumber }) => ({
        businessName: businessName ?? '',
        phone,
        address,
        taxId,
        registrationNumber,
      })}
    >
      {(control) => (
        <>
          <TextField
            control={control}
            name="businessName"
            label="Business name"
            type="name"
            hint="Changes show on the invoices that you send from now on."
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
          <TextField
            control={control}
            name="taxId"
            label="Tax ID"
            keyboardType="numbers-and-punctuation"
            hint="Without one, companies deduct twice as much tax."
            isOptional
          />
          <TextField
            control={control}
            name="registrationNumber"
            label="CAC registration number"
            autoCapitalize="characters"
            returnKeyType="done"
            isOptional
          />
        </>
      )}
    </SettingsFormScreen>
  );
}
