import { findPaidDate } from '@invoicing/domain/invoice-status';
import { sumAmounts } from '@invoicing/domain/money';
import { assignVatShares } from '@invoicing/domain/vat-shares';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import { type InvoiceRow, updateInvoice } from '../invoices/queries.ts';
import { listSettlements, type Settlement, updateSettlement } from './settlement-queries.ts';

function sumSettlements(settlements: Settlement[]): number {
  return sumAmounts(settlements.map((settlement) => settlement.amountMinor));
}

/**
 * Recalculates everything that follows from an invoice's payments and adjustments, and returns the updated invoice.
 * The caller holds the invoice's lock, and calls this after any change to them.
 */
export async function settleInvoice(transaction: Transaction, invoice: InvoiceRow, now: Date): Promise<InvoiceRow> {
  const { profileId, totalMinor } = invoice;
  let settlements = await listSettlements(transaction, invoice);
  const payments = settlements.filter(({ type }) => type === 'payment');
  const paidMinor = sumSettlements(payments);

  // The client paid in full after all, so nothing was withheld or written off.
  if (paidMinor >= totalMinor) {
    for (const adjustment of settlements.filter(({ type }) => type !== 'payment')) {
      await updateSettlement(transaction, profileId, adjustment, { reversedAt: now.toISOString(), isSuperseded: true });
    }
    settlements = payments;
  }

  const collections = settlements.filter(({ type }) => type !== 'write_off');
  for (const { collection, vatNgnKobo } of assignVatShares(invoice, collections)) {
    if (vatNgnKobo !== collection.vatNgnKobo) {
      await updateSettlement(transaction, profileId, collection, { vatNgnKobo });
    }
  }

  const settledMinor = sumSettlements(settlements);
  await publishEvent(transaction, profileId, { type: 'invoice.updated', invoiceId: invoice.id });
  return updateInvoice(transaction, invoice, {
    paidMinor,
    adjustedMinor: settledMinor - paidMinor,
    paidDate: findPaidDate(totalMinor, settlements),
  });
}
