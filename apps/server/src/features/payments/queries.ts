import type { Payment } from '@invoicing/contract/payments';
import type { Insertable, Selectable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { Payments } from '../../database/schema.generated.ts';

export type PaymentRow = Selectable<Payments>;

export function findPayment(
  database: Database,
  profileId: string,
  paymentId: string,
): Promise<(Payment & PaymentRow) | undefined> {
  return database
    .selectFrom('payments')
    .selectAll()
    .select(
      database
        .selectFrom('receipts')
        .select('sentAt')
        .where('profileId', '=', profileId)
        .where('paymentId', '=', paymentId)
        .as('receiptSentAt'),
    )
    .where('profileId', '=', profileId)
    .where('id', '=', paymentId)
    .executeTakeFirst();
}

export async function getPayment(
  database: Database,
  profileId: string,
  paymentId: string,
): Promise<Payment & PaymentRow> {
  return requireFound(await findPayment(database, profileId, paymentId), `paymentId ${paymentId}`);
}

export function listActivePayments(
  database: Database,
  profileId: string,
  owner: { walletTransactionId: string } | { invoiceId: string },
): Promise<PaymentRow[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('profileId', '=', profileId)
    .where((expression) => expression.and(owner))
    .where('reversedAt', 'is', null)
    .execute();
}

/** Returns false, and inserts nothing, when the id exists. */
export async function insertPayment(transaction: Transaction, payment: Insertable<Payments>): Promise<boolean> {
  const row = await transaction
    .insertInto('payments')
    .values(payment)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function markPaymentReversed(
  transaction: Transaction,
  { profileId, id }: PaymentRow,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ reversedAt: now.toISOString() })
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .where('reversedAt', 'is', null)
    .execute();
}
