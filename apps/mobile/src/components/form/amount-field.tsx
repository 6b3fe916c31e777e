import { AMOUNT_TOO_LARGE_MESSAGE } from '@invoicing/contract/fields';
import { CURRENCY_SYMBOLS, type Currency } from '@invoicing/domain/currency';
import { parseAmount, type AmountError } from '@invoicing/domain/parse-amount';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '../input';
import { Text } from '../text';
import { formatAmountText, regroupAmountText } from './amount-text';
import { FieldFrame, type FieldProps } from './field';

const ERROR_MESSAGES: Record<AmountError, string> = {
  invalid_amount: 'Enter an amount like 12,500.50',
  too_many_decimals: 'Use at most two decimal places',
  amount_too_large: AMOUNT_TOO_LARGE_MESSAGE,
};

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  currency?: Currency;
  /** The form value while the field is blank. */
  emptyValue?: 0 | null;
}

interface AmountEntry {
  text: string;
  value: number | null;
  error?: AmountError;
}

function parseEntry(text: string, emptyValue: 0 | null): AmountEntry {
  if (text === '') {
    return { text, value: emptyValue };
  }
  const parsedAmount = parseAmount(text);
  // NaN fails every schema, also an optional one, so invalid text is never saved as a blank.
  return parsedAmount.isValid
    ? { text, value: parsedAmount.amountMinor }
    : { text, value: NaN, error: parsedAmount.error };
}

/** The form value is an integer in minor units. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  currency = 'NGN',
  emptyValue = null,
  ...inputProps
}: AmountFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [typedEntry, setTypedEntry] = useState(() => parseEntry('', emptyValue));

  // The typed text is obsolete once the form sets another value, as setValue and reset do.
  const entry = Object.is(typedEntry.value, value)
    ? typedEntry
    : parseEntry(Number.isInteger(value) && value !== emptyValue ? formatAmountText(value) : '', emptyValue);
  const errorMessage = entry.error ? ERROR_MESSAGES[entry.error] : fieldState.error?.message;

  function changeText(text: string): void {
    const nextEntry = parseEntry(regroupAmountText(text, entry.text), emptyValue);
    setTypedEntry(nextEntry);
    onChange(nextEntry.value);
  }

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={errorMessage}>
      <Input
        aria-label={inputProps.accessibilityLabel ?? label}
        keyboardType="decimal-pad"
        autoComplete="off"
        placeholder="0.00"
        {...inputProps}
        ref={ref}
        value={entry.text}
        onChangeText={changeText}
        onBlur={onBlur}
        hasError={errorMessage !== undefined}
        leading={<Text variant="bodyStrong">{CURRENCY_SYMBOLS[currency]}</Text>}
      />
    </FieldFrame>
  );
}
