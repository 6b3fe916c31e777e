import { zodResolver } from '@hookform/resolvers/zod';
import { type Income, type IncomeFields, incomeFieldsSchema } from '@invoicing/contract/incomes';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { CurrencyAmountFields } from '../../components/form/currency-amount-fields';
import { DateField } from '../../components/form/date-field';
import { TextField } from '../../components/form/text-field';
import { getToday } from '../../components/format-day';
import { ClientField } from '../clients/client-field';

type IncomeForm = UseFormReturn<z.input<typeof incomeFieldsSchema>, unknown, IncomeFields>;

export function useIncomeForm(income?: Income): IncomeForm {
  return useForm({
    resolver: zodResolver(incomeFieldsSchema),
    defaultValues: { currency: 'NGN', date: getToday(), clientId: null, ...income, note: income?.note ?? '' },
  });
}

export function IncomeFormFields({ control }: Pick<IncomeForm, 'control'>): ReactElement {
  return (
    <>
      <CurrencyAmountFields control={control} amountName="amountMinor" currencyName="currency" />
      <DateField control={control} name="date" label="Date received" maximumDate={getToday()} />
      <ClientField control={control} name="clientId" isOptional />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What it was for"
        returnKeyType="done"
        isOptional
      />
    </>
  );
}
