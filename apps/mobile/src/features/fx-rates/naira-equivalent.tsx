import type { Currency } from '@invoicing/domain/currency';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import { buildStoredRate, convertToNgn } from '@invoicing/domain/fx';
import type { ReactElement } from 'react';
import { Footnote } from '../../components/footnote';
import { useCurrentRate } from './queries';

export function NairaEquivalent({ amountMinor, currency }: { amountMinor: number; currency: Currency }): ReactElement {
  const rate = useCurrentRate(currency);
  return (
    <Footnote>
      {formatMoney(convertToNgn(amountMinor, rate))} at {formatStoredRate(buildStoredRate(rate), currency)}
    </Footnote>
  );
}
