import { bankAccountInputSchema } from '@invoicing/contract/banks';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Notice } from '../../components/notice';
import { BankAccountFields } from '../banks/bank-account-fields';
import { SettingsFormScreen } from './settings-form-screen';

const schema = z.object({ ownAccount: bankAccountInputSchema });

export function OwnAccountScreen(): ReactElement {
  return (
    <SettingsFormScreen
      title="Your own account"
      schema={schema}
      getValues={({ ownAccount }) => ({ ownAccount: ownAccount ?? { bankCode: '', accountNumber: '' } })}
    >
      {(control) => (
        <>
          <Notice tone="info" message="“Pay myself” sends money here. It doesn't count as an expense." />
          <BankAccountFields
            control={control}
            bankCodeName="ownAccount.bankCode"
            accountNumberName="ownAccount.accountNumber"
          />
        </>
      )}
    </SettingsFormScreen>
  );
}
