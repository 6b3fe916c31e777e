import type { NairaValue } from '@invoicing/contract/fields';
import type { Currency } from '@invoicing/domain/currency';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { ValueRow } from './value-row';

/** Renders nothing for a record in naira. */
export function NairaValueRow({ record }: { record: NairaValue & { currency: Currency } }): ReactElement | null {
  if (record.currency === 'NGN') {
    return null;
  }
  return (
    <ValueRow
      label="In naira"
      caption={formatStoredRate(record, record.currency)}
      value={formatMoney(record.amountNgnKobo)}
    />
  );
}
