import type { TaxReport } from '@invoicing/contract/tax';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { ValueCard } from '../../components/card';
import { Footnote } from '../../components/footnote';
import { SectionHeading } from '../../components/section-heading';
import { ValueRow } from '../../components/value-row';

export function SetAside({
  report: { setAsideKobo, balanceKobo, vatCollectedKobo },
}: {
  report: TaxReport;
}): ReactElement | null {
  const isCovered = balanceKobo >= setAsideKobo;
  if (setAsideKobo === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="What to set aside" />
      <ValueCard>
        <ValueRow label="Wallet balance" value={formatMoneyShort(balanceKobo)} />
        <ValueRow label={vatCollectedKobo > 0 ? 'Tax and VAT' : 'Tax'} value={formatMoneyShort(-setAsideKobo)} />
        <ValueRow
          label={isCovered ? 'Left after that' : 'Still to save'}
          value={formatMoneyShort(Math.abs(balanceKobo - setAsideKobo))}
          valueColor={isCovered ? 'text' : 'danger'}
          isTotal
        />
      </ValueCard>
      {vatCollectedKobo > 0 && (
        <Footnote>VAT belongs to the government. Take off any that you have already paid over.</Footnote>
      )}
    </>
  );
}
