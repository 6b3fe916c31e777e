import type { InvoiceSummary } from '@invoicing/contract/invoices';
import { formatMoney } from '@invoicing/domain/format-money';
import { calculateInvoiceTotals } from '@invoicing/domain/invoice-totals';
import type { ReactElement } from 'react';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { OUTBOX_BADGES } from '../../components/outbox-status';
import { useLinkTo } from '../../components/use-link-to';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { describeProgress, getStatusBadge } from './invoice-status';

export function InvoiceRow({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const linkTo = useLinkTo();
  return (
    <ListRow
      avatar={{ name: invoice.clientName }}
      title={invoice.clientName}
      subtitle={joinDetails(invoice.number, describeProgress(invoice))}
      value={formatMoney(invoice.totalMinor, invoice.currency)}
      badge={getStatusBadge(invoice.status)}
      onPress={linkTo(`/invoices/${invoice.id}`)}
    />
  );
}

export function QueuedInvoiceRow({ entry }: { entry: OutboxEntry<'invoice'> }): ReactElement {
  const linkTo = useLinkTo();
  const name = entry.names.clientName ?? 'New invoice';
  return (
    <ListRow
      avatar={{ name }}
      title={name}
      subtitle={entry.rejectionReason ?? 'Draft · saved on this phone'}
      value={formatMoney(calculateInvoiceTotals(entry.body).totalMinor, entry.body.currency)}
      badge={OUTBOX_BADGES[entry.status]}
      onPress={linkTo(`/invoices/${entry.id}/edit`)}
    />
  );
}
