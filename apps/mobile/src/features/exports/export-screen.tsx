import { groupThousands } from '@invoicing/domain/format-money';
import { getReturnDueDate } from '@invoicing/domain/tax-rules';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { getToday } from '../../components/format-day';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { getCurrentMonth, YearSelector } from '../../components/period-selector';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { SectionHeading } from '../../components/section-heading';
import { useYearExport } from './queries';

/** Until its return is due, the previous year is the one that an accountant needs. */
function getFilingYear(): number {
  const { year } = getCurrentMonth();
  return getToday() <= getReturnDueDate(year - 1) ? year - 1 : year;
}

export function ExportScreen(): ReactElement {
  const [year, setYear] = useState(getFilingYear);
  const { shareFile, pendingAction, progress, error } = useYearExport();
  const isExporting = pendingAction !== null;

  return (
    <DetailScreen
      title="Export"
      isRefreshable={false}
      error={error}
      footer={
        <ActionBar>
          <Button
            label={`Share ${year} records`}
            icon="share-outline"
            requiresNetwork
            isLoading={isExporting}
            onPress={() => {
              shareFile({ params: { year }, fileName: `Records ${year}.zip` });
            }}
          />
        </ActionBar>
      }
    >
      {isExporting ? (
        <Notice
          tone="info"
          icon="cloud-download-outline"
          title={`Getting your ${year} records`}
          message={
            progress
              ? `${groupThousands(String(Math.ceil(progress.transferredBytes / 1000)))} KB so far`
              : 'Preparing the files…'
          }
        />
      ) : (
        <YearSelector value={year} onChange={setYear} />
      )}
      <SectionHeading title="One ZIP file with" />
      <ListCard>
        <ListRow
          avatar={{ icon: 'calculator-outline' }}
          title="Tax summary"
          subtitle="The calculation line by line, as a PDF"
          isMultiline
        />
        <ListRow
          avatar={{ icon: 'grid-outline' }}
          title="Spreadsheets"
          subtitle="Invoices, income, expenses, tax deducted and your wallet statement, with the exchange rates used"
          isMultiline
        />
        <ListRow
          avatar={{ icon: 'images-outline' }}
          title="Receipts"
          subtitle="Payment receipts and receipt photos. Use Wi-Fi if you have many."
          isMultiline
        />
      </ListCard>
    </DetailScreen>
  );
}
