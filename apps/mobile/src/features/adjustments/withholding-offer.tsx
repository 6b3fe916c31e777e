import type { Invoice } from '@invoicing/contract/invoices';
import { convertRateToPercent } from '@invoicing/domain/decimal';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import { findWithholdingRate } from '@invoicing/domain/withholding-tax';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useRecordId } from '../../components/form/use-record-id';
import { getToday } from '../../components/format-day';
import { ErrorNotice, Notice } from '../../components/notice';
import { useCreateAdjustment } from './queries';

/** Offers to settle a short payment whose balance fits a withholding tax rate. */
export function WithholdingOffer({ invoice }: { invoice: Invoice }): ReactElement | null {
  const rate = findWithholdingRate(invoice, invoice.balanceDueMinor);
  return rate !== undefined && invoice.paidMinor > 0 && invoice.adjustments.length === 0 ? (
    <OfferNotice invoice={invoice} rate={rate} />
  ) : null;
}

function OfferNotice({ invoice, rate }: { invoice: Invoice; rate: string }): ReactElement {
  const id = useRecordId();
  const createMutation = useCreateAdjustment();

  function recordWithholding(): void {
    // The client deducted the tax when it paid, which decides the tax year.
    const date = invoice.payments.at(-1)?.receivedDate ?? getToday();
    createMutation.mutate({
      params: { id: invoice.id },
      body: { id, adjustmentType: 'withholding_tax', amountMinor: invoice.balanceDueMinor, date },
    });
  }

  return (
    <Notice
      tone="info"
      title="Did your client deduct tax?"
      message={`The ${formatMoneyShort(invoice.balanceDueMinor)} left matches ${convertRateToPercent(rate)}% withholding tax. Recording it settles the invoice and counts towards your tax.`}
    >
      <ErrorNotice error={createMutation.error} />
      <Button
        label="Record as tax deducted"
        requiresNetwork
        isLoading={createMutation.isPending}
        onPress={recordWithholding}
      />
    </Notice>
  );
}
