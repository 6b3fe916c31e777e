import type { Allocation } from '@invoicing/contract/credits';
import { sumAmounts } from '@invoicing/domain/money';
import { ApiError, requireFound } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { detectDuplicate, withdrawQuestion } from '../duplicate-questions/queries.ts';
import { type InvoiceRow, lockInvoices } from '../invoices/queries.ts';
import { requireSent } from '../invoices/require-status.ts';
import { payFromCredit } from '../payments/pay-from-credit.ts';
import { listActivePayments, type PaymentRow } from '../payments/queries.ts';
import { reversePayments } from '../payments/reverse-payments.ts';
import {
  lockWalletTransaction,
  updateWalletTransaction,
  type WalletTransactionRow,
} from '../wallet/transaction-queries.ts';

interface AllocationChange {
  credit: WalletTransactionRow;
  invoice: InvoiceRow;
  previousPayment: PaymentRow | undefined;
  /** Zero removes the allocation. */
  amountKobo: number;
}

/** An unchanged allocation keeps its payment and receipt. */
async function changeAllocation(
  dependencies: Dependencies,
  transaction: Transaction,
  change: AllocationChange,
): Promise<void> {
  const { credit, previousPayment, amountKobo } = change;
  const previousAmountKobo = previousPayment?.amountNgnKobo ?? 0;
  const now = dependencies.clock.now();
  let { invoice } = change;
  if (amountKobo === previousAmountKobo) {
    return;
  }
  if (amountKobo > previousAmountKobo) {
    requireSent(invoice);
  }
  if (previousPayment !== undefined) {
    invoice = await reversePayments(transaction, invoice, [previousPayment], now);
  }
  if (amountKobo > 0) {
    await payFromCredit(dependencies, transaction, { credit, invoice, amountKobo });
  }
}

export async function replaceAllocations(
  dependencies: Dependencies,
  profileId: string,
  creditId: string,
  allocations: Allocation[],
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const credit = await lockWalletTransaction(transaction, profileId, 'credit', creditId);
    const allocatedKobo = sumAmounts(allocations.map(({ amountKobo }) => amountKobo));
    if (allocatedKobo > credit.amountKobo) {
      throw new ApiError(
        'allocations_exceed_credit',
        `allocations total ${allocatedKobo} kobo, but the credit has ${credit.amountKobo}`,
      );
    }

    const previousPayments = await listActivePayments(transaction, profileId, { walletTransactionId: creditId });
    const invoiceIds = [...new Set([...previousPayments, ...allocations].map(({ invoiceId }) => invoiceId))];
    const invoices = await lockInvoices(transaction, profileId, invoiceIds);
    for (const id of invoiceIds) {
      await changeAllocation(dependencies, transaction, {
        credit,
        invoice: requireFound(
          invoices.find((invoice) => invoice.id === id),
          `invoiceId ${id}`,
        ),
        previousPayment: previousPayments.find(({ invoiceId }) => invoiceId === id),
        amountKobo: allocations.find(({ invoiceId }) => invoiceId === id)?.amountKobo ?? 0,
      });
    }
    await updateWalletTransaction(transaction, credit, { unallocatedKobo: credit.amountKobo - allocatedKobo });
    await withdrawQuestion(transaction, credit);
    await detectDuplicate(transaction, credit);
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  });
}
