import type { TaxReport } from '@invoicing/contract/tax';
import { listRemainingTaxLines, listTaxableIncomeLines } from '@invoicing/contract/tax-lines';
import { formatDate } from '@invoicing/domain/format-date';
import { getReturnDueDate } from '@invoicing/domain/tax-rules';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { EstimatedRateNote } from '../../components/footnote';
import { Notice } from '../../components/notice';
import { getCurrentMonth, YearSelector } from '../../components/period-selector';
import { QueryBoundary } from '../../components/query-boundary';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { Summary } from '../../components/summary';
import { useLinkTo } from '../../components/use-link-to';
import { useProfile } from '../profile/queries';
import { useTaxReport } from './queries';
import { SetAside } from './set-aside';
import { TaxBands } from './tax-bands';
import { TaxLines } from './tax-lines';
import { VatByMonth } from './vat-by-month';
import { WalletFees } from './wallet-fees';

/** Opens on `initialYear`, or else on the tax year of Settings. */
export function TaxScreen({ initialYear }: { initialYear?: number }): ReactElement {
  const linkTo = useLinkTo();
  const [selectedYear, setSelectedYear] = useState(initialYear);
  const preferredYear = useProfile().data?.taxYear;
  const year = selectedYear ?? preferredYear ?? getCurrentMonth().year;
  const reportQuery = useTaxReport(year);
  const hasEstimate = reportQuery.data !== undefined && reportQuery.data.taxKobo !== null;

  return (
    <DetailScreen
      title="Tax estimate"
      footer={
        hasEstimate && (
          <ActionBar>
            <Button label="Add reliefs, salary or tax paid" requiresNetwork onPress={linkTo(`/tax/${year}/edit`)} />
          </ActionBar>
        )
      }
    >
      <YearSelector value={year} onChange={setSelectedYear} />
      <QueryBoundary query={reportQuery}>
        {(report) => (
          <>
            <TaxHeadline report={report} />
            <TaxLines year={year} lines={listTaxableIncomeLines(report)} />
            <TaxBands report={report} />
            <TaxLines year={year} title="What is left to pay" lines={listRemainingTaxLines(report)} />
            <VatByMonth report={report} />
            <SetAside report={report} />
            <WalletFees report={report} />
            {report.isRateEstimated && <EstimatedRateNote />}
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}

function TaxHeadline({ report: { year, taxKobo } }: { report: TaxReport }): ReactElement {
  if (taxKobo === null) {
    return (
      <Notice
        tone="info"
        title={`No estimate for ${year}`}
        message="The new tax law applies from 2026. Your income and expenses are below."
      />
    );
  }
  return (
    <Summary
      label={`Estimated tax for ${year}`}
      amountMinor={taxKobo}
      caption={`An estimate, not a filing.\nYour return is due by ${formatDate(getReturnDueDate(year))}.`}
    />
  );
}
