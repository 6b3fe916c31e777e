import type { TaxRecord, TaxRecordGroup } from '@invoicing/contract/tax';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import type { IconName } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { PaginatedList } from '../../components/paginated-list';
import { formatPeriod } from '../../components/period-selector';
import { Screen } from '../../components/screen/screen';
import { useLinkTo } from '../../components/use-link-to';
import { useTaxRecords } from './queries';

const TITLES: Record<TaxRecordGroup, string> = {
  income: 'Income',
  expenses: 'Expenses',
  capital_allowance: 'Equipment allowance',
  withholding_tax: 'Tax deducted',
  vat: 'VAT',
};

const RECORD_TYPES: Record<
  TaxRecord['recordType'],
  { label: string; icon: IconName; getPath: (id: string) => string }
> = {
  payment: { label: 'Payment', icon: 'document-text-outline', getPath: (id) => `/invoices/${id}` },
  withholding_tax: { label: 'Tax deducted', icon: 'cut-outline', getPath: (id) => `/invoices/${id}` },
  credit: { label: 'Money in', icon: 'arrow-down', getPath: (id) => `/credits/${id}` },
  income: { label: 'Other income', icon: 'cash-outline', getPath: (id) => `/incomes/${id}/edit` },
  expense: { label: 'Expense', icon: 'receipt-outline', getPath: (id) => `/expenses/${id}` },
};

export function TaxRecordsScreen({
  year,
  group,
  month,
}: {
  year: number;
  group: TaxRecordGroup;
  month?: number;
}): ReactElement {
  const recordsQuery = useTaxRecords(year, { group, month });
  return (
    <Screen title={joinDetails(TITLES[group], formatPeriod({ year, month }))}>
      <PaginatedList
        query={recordsQuery}
        renderItem={(record) => <TaxRecordRow record={record} />}
        emptyState={
          <EmptyState
            icon="list-outline"
            tone="neutral"
            title="Nothing here yet"
            message="Records that count towards this figure will show here."
          />
        }
      />
    </Screen>
  );
}

function TaxRecordRow({ record }: { record: TaxRecord }): ReactElement {
  const linkTo = useLinkTo();
  const { label, icon, getPath } = RECORD_TYPES[record.recordType];
  const { partyName, description } = record;
  const subtitle = joinDetails(
    formatDay(record.date),
    record.recordType === 'withholding_tax' && label,
    partyName !== null && description,
    record.isRateEstimated && 'rate estimated',
  );
  return (
    <ListRow
      avatar={{ icon }}
      title={partyName ?? description ?? label}
      subtitle={subtitle}
      value={formatMoney(record.amountKobo)}
      badge={record.hasCreditNote === false ? { label: 'No credit note', tone: 'warning' } : undefined}
      onPress={linkTo(getPath(record.invoiceId ?? record.id))}
    />
  );
}
