import { MAX_AMOUNT_MINOR } from './money.ts';

export type AmountError = 'invalid_amount' | 'too_many_decimals' | 'amount_too_large';

export type ParsedAmount = { isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

const CURRENCY_PREFIX_PATTERN = /^(?:NGN|USD|EUR|GBP|[₦N$€£])\s*/i;

// A separator must precede exactly three digits, so the decimal comma of "12,50" is an error and never 1,250.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/;

/** Parses a typed, non-negative amount such as "₦1,250,000.5", "1 250 000" or "N5000". */
export function parseAmount(text: string): ParsedAmount {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(CURRENCY_PREFIX_PATTERN, ''));
  const [, integerText = '', fractionDigits = ''] = match ?? [];
  if (integerText === '' && fractionDigits === '') {
    return { isValid: false, error: 'invalid_amount' };
  }
  if (fractionDigits.length > 2) {
    return { isValid: false, error: 'too_many_decimals' };
  }
  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { isValid: false, error: 'amount_too_large' };
  }
  return { isValid: true, amountMinor };
}
