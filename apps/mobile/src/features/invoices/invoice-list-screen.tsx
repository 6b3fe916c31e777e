import { type InvoiceStatus, STATUS_LABELS } from '@invoicing/domain/invoice-status';
import { type ReactElement, useState } from 'react';
import { NoMatches } from '../../components/empty-state';
import { FilterChips } from '../../components/filter-chips';
import { FloatingButton } from '../../components/floating-button';
import type { Option } from '../../components/option';
import { PaginatedList } from '../../components/paginated-list';
import { TabScreen } from '../../components/screen/tab-screen';
import { SearchField } from '../../components/search-field';
import { useLinkTo } from '../../components/use-link-to';
import { InvoiceRow, QueuedInvoiceRow } from './invoice-row';
import { NoInvoices } from './no-invoices';
import { useInvoicesWithQueued } from './queries';

const FILTER_STATUSES: InvoiceStatus[] = ['overdue', 'sent', 'partially_paid', 'paid', 'draft', 'void'];
const STATUS_OPTIONS: Option<InvoiceStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  ...FILTER_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

export function InvoiceListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const [status, setStatus] = useState<InvoiceStatus>();
  const [search, setSearch] = useState('');
  const invoicesQuery = useInvoicesWithQueued({ status, search });

  return (
    <TabScreen title="Invoices">
      <PaginatedList
        query={invoicesQuery}
        header={
          <>
            <SearchField placeholder="Search client or number" onSearch={setSearch} />
            <FilterChips accessibilityLabel="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        renderItem={(item) => ('body' in item ? <QueuedInvoiceRow entry={item} /> : <InvoiceRow invoice={item} />)}
        emptyState={status === undefined && search === '' ? <NoInvoices /> : <NoMatches />}
      />
      <FloatingButton accessibilityLabel="New invoice" onPress={linkTo('/invoices/new')} />
    </TabScreen>
  );
}
