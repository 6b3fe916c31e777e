import { profileChangesSchema } from '@invoicing/contract/profile';
import { CURRENCIES } from '@invoicing/domain/currency';
import type { ReactElement } from 'react';
import { TextField } from '../../components/form/text-field';
import { SettingsFormScreen } from './settings-form-screen';

const schema = profileChangesSchema.pick({ paymentInstructions: true });

export function PaymentInstructionsScreen(): ReactElement {
  return (
    <SettingsFormScreen
      title="Payment instructions"
      schema={schema}
      getValues={({ paymentInstructions }) => ({
        paymentInstructions: { NGN: '', USD: '', EUR: '', GBP: '', ...paymentInstructions },
      })}
    >
      {(control) =>
        CURRENCIES.map((currency) => (
          <TextField
            key={currency}
            control={control}
            name={`paymentInstructions.${currency}`}
            label={`For invoices in ${currency}`}
            type="multiline"
            placeholder="Bank, account name and number"
            hint={currency === 'NGN' ? "Shown only while your wallet isn't active." : undefined}
            isOptional
          />
        ))
      }
    </SettingsFormScreen>
  );
}
