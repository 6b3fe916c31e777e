import { formatMoneyShort, groupThousands } from '@invoicing/domain/format-money';
import { parseAmount } from '@invoicing/domain/parse-amount';

/** 125000050 becomes "1,250,000.50". */
export function formatAmountText(amountMinor: number): string {
  return formatMoneyShort(amountMinor).replace('₦', '');
}

/**
 * Regroups the digits of `text` after an edit of `previousText`. Pasted text that is not a valid amount
 * is returned unchanged, so that "12,50" is reported as an error instead of becoming 1,250.
 */
export function regroupAmountText(text: string, previousText: string): string {
  const isNumericKeystroke = Math.abs(text.length - previousText.length) === 1 && /^[\d\s,.]*$/.test(text);
  if (!isNumericKeystroke && !parseAmount(text).isValid) {
    return text;
  }
  const ungroupedText = text.replace(/[^\d.]/g, '');
  // Leading zeros stay while the user replaces the first digit, as in "5,000" to "000" to "7,000".
  return ungroupedText.replace(/^[1-9]\d*/, groupThousands);
}
