import { zodResolver } from '@hookform/resolvers/zod';
import type { BankAccount } from '@invoicing/contract/banks';
import { newTransferSchema } from '@invoicing/contract/transfers';
import type { Vendor } from '@invoicing/contract/vendors';
import { formatMoney } from '@invoicing/domain/format-money';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ListCard } from '../../components/card';
import { AmountField } from '../../components/form/amount-field';
import { FormScreen } from '../../components/form/form-screen';
import { SwitchField } from '../../components/form/switch-field';
import { TextField } from '../../components/form/text-field';
import { useRecordId } from '../../components/form/use-record-id';
import { formatBankAccount } from '../../components/format-account-number';
import { ListRow } from '../../components/list-row';
import { BankAccountFields } from '../banks/bank-account-fields';
import {
  CategoryFields,
  classificationSchema,
  DEFAULT_CLASSIFICATION,
  LinkFields,
} from '../expenses/classification-fields';
import { ConfirmTransferScreen, type TransferDraft } from '../transfers/confirm-transfer-screen';
import { useWallet } from '../wallet/queries';

export type Recipient =
  { type: 'vendor'; account: Vendor } | { type: 'own'; account: BankAccount } | { type: 'other'; account?: undefined };

const transferFormSchema = newTransferSchema
  .pick({ bankCode: true, accountNumber: true, amountKobo: true, note: true })
  .extend({ ...classificationSchema.shape, isExpense: z.boolean() });

export function TransferEditor({ recipient }: { recipient: Recipient }): ReactElement {
  const { type, account } = recipient;
  const expenseId = useRecordId();
  const balanceKobo = useWallet().data?.balanceKobo;
  const [draft, setDraft] = useState<TransferDraft | null>(null);
  const form = useForm({
    resolver: zodResolver(transferFormSchema),
    defaultValues: {
      ...DEFAULT_CLASSIFICATION,
      bankCode: account?.bankCode ?? '',
      accountNumber: account?.accountNumber ?? '',
      note: '',
      isExpense: type === 'vendor',
    },
  });
  const { control } = form;
  const isExpense = useWatch({ control, name: 'isExpense' });

  function showConfirmation(values: z.output<typeof transferFormSchema>): void {
    const { bankCode, accountNumber, amountKobo, note } = values;
    const expense = values.isExpense ? { ...classificationSchema.parse(values), id: expenseId } : null;
    setDraft({ bankCode, accountNumber, amountKobo, note, expense, vendorId: type === 'vendor' ? account.id : null });
  }

  if (draft) {
    return (
      <ConfirmTransferScreen
        draft={draft}
        onBack={() => {
          setDraft(null);
        }}
      />
    );
  }
  return (
    <FormScreen
      title={type === 'own' ? 'Pay myself' : 'Transfer'}
      form={form}
      submitLabel="Continue"
      onSubmit={showConfirmation}
    >
      {account ? (
        <ListCard>
          <ListRow
            avatar={{ name: account.accountName }}
            title={account.accountName}
            subtitle={formatBankAccount(account)}
          />
        </ListCard>
      ) : (
        <BankAccountFields control={control} bankCodeName="bankCode" accountNumberName="accountNumber" />
      )}
      <AmountField
        control={control}
        name="amountKobo"
        label="Amount"
        autoFocus={account !== undefined}
        hint={balanceKobo === undefined ? undefined : `You have ${formatMoney(balanceKobo)}.`}
      />
      <TextField control={control} name="note" label="Note" returnKeyType="done" isOptional />
      {type !== 'own' && <SwitchField control={control} name="isExpense" label="Record as expense" />}
      {isExpense && (
        <FormProvider {...form}>
          <CategoryFields />
          <LinkFields />
        </FormProvider>
      )}
    </FormScreen>
  );
}
