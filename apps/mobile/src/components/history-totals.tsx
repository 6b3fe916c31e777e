import type { History } from '@invoicing/contract/history';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { ValueCard } from './card';
import { EstimatedRateNote } from './footnote';
import { ValueRow } from './value-row';

export function HistoryTotals({ totals, isRateEstimated }: History): ReactElement {
  return (
    <>
      <ValueCard>
        <ValueRow label="Billed" value={formatMoney(totals.billedNgnKobo)} />
        <ValueRow label="Paid" value={formatMoney(totals.paidNgnKobo)} valueColor="primary" />
        <ValueRow label="Spent" value={formatMoney(totals.spentNgnKobo)} />
      </ValueCard>
      {isRateEstimated && <EstimatedRateNote />}
    </>
  );
}
