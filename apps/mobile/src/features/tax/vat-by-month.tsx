import type { TaxReport } from '@invoicing/contract/tax';
import { getMonthName } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { ValueCard } from '../../components/card';
import { SectionHeading } from '../../components/section-heading';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';

export function VatByMonth({ report }: { report: TaxReport }): ReactElement | null {
  const linkTo = useLinkTo();
  if (report.vatCollectedKobo === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="VAT you collected" />
      <ValueCard>
        {report.months
          .filter((month) => month.vatCollectedKobo > 0)
          .map(({ month, vatCollectedKobo }) => (
            <ValueRow
              key={month}
              label={getMonthName(month)}
              value={formatMoneyShort(vatCollectedKobo)}
              onPress={linkTo(`/tax/${report.year}/records?group=vat&month=${month}`)}
            />
          ))}
        <ValueRow label="Total VAT" value={formatMoneyShort(report.vatCollectedKobo)} isTotal />
      </ValueCard>
    </>
  );
}
