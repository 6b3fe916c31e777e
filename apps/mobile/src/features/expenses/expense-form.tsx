import { zodResolver } from '@hookform/resolvers/zod';
import { type ExpenseFields, expenseFieldsSchema } from '@invoicing/contract/expenses';
import { transferAmountSchema } from '@invoicing/contract/transfers';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '../../components/form/amount-field';
import { CurrencyAmountFields } from '../../components/form/currency-amount-fields';
import { DateField } from '../../components/form/date-field';
import { TextField } from '../../components/form/text-field';
import { getToday } from '../../components/format-day';
import { VendorField } from '../vendors/vendor-field';
import { CategoryFields, DEFAULT_CLASSIFICATION, LinkFields } from './classification-fields';

const expenseFormSchema = expenseFieldsSchema.extend({ shouldPayNow: z.boolean() }).superRefine((values, context) => {
  if (!values.shouldPayNow) {
    return;
  }
  if (!values.vendorId) {
    context.addIssue({ code: 'custom', path: ['vendorId'], message: 'Choose who to pay' });
  }
  if (values.currency !== 'NGN') {
    context.addIssue({ code: 'custom', path: ['currency'], message: 'Your wallet pays in naira' });
  }
  for (const { message } of transferAmountSchema.safeParse(values.amountMinor).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: ['amountMinor'], message });
  }
});

export type ExpenseFormOutput = z.output<typeof expenseFormSchema>;
type ExpenseForm = UseFormReturn<z.input<typeof expenseFormSchema>, unknown, ExpenseFormOutput>;

export function useExpenseForm(expense?: ExpenseFields): ExpenseForm {
  return useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: {
      ...DEFAULT_CLASSIFICATION,
      currency: 'NGN',
      date: getToday(),
      vendorId: null,
      ...expense,
      note: expense?.note ?? '',
      shouldPayNow: false,
    },
  });
}

interface ExpenseFormFieldsProps {
  form: ExpenseForm;
  isAmountFixed?: boolean;
  /** Shown under the vendor. */
  children?: ReactNode;
}

export function ExpenseFormFields({ form, isAmountFixed = false, children }: ExpenseFormFieldsProps): ReactElement {
  const { control } = form;
  const shouldPayNow = useWatch({ control, name: 'shouldPayNow' });
  return (
    <FormProvider {...form}>
      {isAmountFixed ? (
        <AmountField
          control={control}
          name="amountMinor"
          label="Amount"
          hint="This was paid from your wallet, so the amount is fixed."
          readOnly
        />
      ) : (
        <CurrencyAmountFields control={control} amountName="amountMinor" currencyName="currency" />
      )}
      <CategoryFields />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What it was for"
        returnKeyType="done"
        isOptional
      />
      <VendorField control={control} name="vendorId" isOptional={!shouldPayNow} />
      {children}
      {!shouldPayNow && (
        <DateField control={control} name="date" label="Date" maximumDate={getToday()} isDisabled={isAmountFixed} />
      )}
      <LinkFields />
    </FormProvider>
  );
}
