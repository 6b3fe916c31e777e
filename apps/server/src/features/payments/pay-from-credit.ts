import { randomUUID } from 'node:crypto';

import { convertCredit, getQuoteRange } from '@invoicing/domain/convert-credit';
import { buildStoredRate } from '@invoicing/domain/fx';
import { calculateBalanceDue } from '@invoicing/domain/invoice-status';

import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listDollarRates } from '../fx-rates/queries.ts';
import type { InvoiceRow } from '../invoices/queries.ts';
import type { WalletTransactionRow } from '../wallet/transaction-queries.ts';
import { addPayment } from './add-payment.ts';

/** Turns amountKobo of a credit into a payment. The caller holds the locks of the credit and the invoice. */
export async function payFromCredit(
  dependencies: Dependencies,
  transaction: Transaction,
  { credit, invoice, amountKobo }: { credit: WalletTransactionRow; invoice: InvoiceRow; amountKobo: number },
): Promise<void> {
  const { currency } = invoice;
  const dollarRates = currency === 'NGN' ? [] : await listDollarRates(transaction, getQuoteRange(credit.date));
  const { amountMinor, rate } = convertCredit(
    { amountKobo, date: credit.date },
    { currency, balanceDueMinor: calculateBalanceDue(invoice) },
    dollarRates,
  );
  await addPayment(dependencies, transaction, invoice, {
    ...buildStoredRate(rate),
    id: randomUUID(),
    source: 'wallet_credit',
    walletTransactionId: credit.id,
    amountMinor,
    amountNgnKobo: amountKobo,
    receivedDate: credit.date,
    receivedAt: credit.createdAt,
    shouldSendReceipt: true,
  });
}
