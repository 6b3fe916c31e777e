import { profileChangesSchema } from '@invoicing/contract/profile';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { CURRENCY_OPTIONS, SegmentedField } from '../../components/form/segmented-field';
import { TextField } from '../../components/form/text-field';
import { SettingsFormScreen } from './settings-form-screen';

const schema = profileChangesSchema
  .pick({ defaultCurrency: true, invoicePrefix: true })
  .extend({ nextInvoiceNo: z.string().transform(Number).pipe(profileChangesSchema.shape.nextInvoiceNo.unwrap()) });

export function InvoiceDefaultsScreen(): ReactElement {
  return (
    <SettingsFormScreen
      title="Invoice defaults"
      schema={schema}
      getValues={({ defaultCurrency, invoicePrefix, nextInvoiceNo }) => ({
        defaultCurrency,
        invoicePrefix,
        nextInvoiceNo: String(nextInvoiceNo),
      })}
    >
      {(control) => (
        <>
          <SegmentedField
            control={control}
            name="defaultCurrency"
            label="Default currency"
            options={CURRENCY_OPTIONS}
          />
          <TextField
            control={control}
            name="invoicePrefix"
            label="Number prefix"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="nextInvoiceNo"
            label="Next number"
            type="digits"
            hint="You can raise it to continue from your old invoices, but not lower it."
          />
        </>
      )}
    </SettingsFormScreen>
  );
}
