import type { InvoiceSummary } from '@invoicing/contract/invoices';
import { formatMoney } from '@invoicing/domain/format-money';
import { useState } from 'react';
import { joinDetails } from '../../components/format-text';
import type { RecordSource } from '../../components/sheet/record-sheet';
import { useInvoices } from './queries';

/** Invoices, as the options of a searchable sheet. */
export function useInvoiceSource(status?: 'outstanding'): RecordSource<InvoiceSummary> {
  const [search, setSearch] = useState('');
  return {
    recordName: 'invoice',
    query: useInvoices({ status, search }),
    onSearch: setSearch,
    describeItem: ({ number, clientName, currency, totalMinor, balanceDueMinor }) => ({
      label: joinDetails(number, clientName),
      description: status ? `${formatMoney(balanceDueMinor, currency)} left` : formatMoney(totalMinor, currency),
      avatar: { name: clientName },
    }),
  };
}
