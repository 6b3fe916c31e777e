import type { Invoice } from '@invoicing/contract/invoices';
import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Footnote } from '../../components/footnote';
import { joinDetails } from '../../components/format-text';
import { ProgressBar } from '../../components/progress-bar';
import { Summary } from '../../components/summary';
import { NairaEquivalent } from '../fx-rates/naira-equivalent';
import { describeProgress, getStatusBadge, isOutstanding } from '../invoices/invoice-status';

export function InvoiceBalance({ invoice }: { invoice: Invoice }): ReactElement {
  const { clientName, currency, totalMinor, balanceDueMinor, paidMinor, status } = invoice;
  const badge = getStatusBadge(status);
  if (!isOutstanding(invoice)) {
    return <Summary label={`Invoice for ${clientName}`} amountMinor={totalMinor} currency={currency} badge={badge} />;
  }

  const paidText =
    paidMinor > 0 && `${formatMoneyShort(paidMinor, currency)} of ${formatMoneyShort(totalMinor, currency)} paid`;
  return (
    <>
      <Summary label={`${clientName} owes`} amountMinor={balanceDueMinor} currency={currency} badge={badge} />
      {balanceDueMinor < totalMinor && (
        <ProgressBar accessibilityLabel="Settled so far" fraction={1 - balanceDueMinor / totalMinor} />
      )}
      <Footnote>
        {joinDetails(
          paidText,
          status === 'overdue' ? describeProgress(invoice) : `Due ${formatShortDate(invoice.dueDate)}`,
        )}
      </Footnote>
      {currency !== 'NGN' && <NairaEquivalent amountMinor={balanceDueMinor} currency={currency} />}
    </>
  );
}
