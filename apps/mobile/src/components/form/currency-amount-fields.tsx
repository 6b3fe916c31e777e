import { currencySchema } from '@invoicing/contract/fields';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { AmountField } from './amount-field';
import { CURRENCY_OPTIONS, SegmentedField } from './segmented-field';

interface CurrencyAmountFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  amountName: FieldPath<Values>;
  currencyName: FieldPath<Values>;
}

export function CurrencyAmountFields<Values extends FieldValues, Output>({
  control,
  amountName,
  currencyName,
}: CurrencyAmountFieldsProps<Values, Output>): ReactElement {
  const currency = currencySchema.parse(useWatch({ control, name: currencyName }));
  return (
    <>
      <AmountField control={control} name={amountName} label="Amount" currency={currency} />
      <SegmentedField control={control} name={currencyName} label="Currency" options={CURRENCY_OPTIONS} />
    </>
  );
}
