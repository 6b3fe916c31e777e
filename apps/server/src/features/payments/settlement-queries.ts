import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { AdjustmentType } from '../../database/schema.generated.ts';
import type { InvoiceRow } from '../invoices/queries.ts';

/** An active payment or adjustment. */
export interface Settlement {
  id: string;
  type: 'payment' | AdjustmentType;
  date: string;
  amountMinor: number;
  amountNgnKobo: number;
  vatNgnKobo: number;
}

const COMMON_COLUMNS = ['id', 'sequenceNumber', 'amountMinor', 'amountNgnKobo', 'vatNgnKobo'] as const;

/** Oldest first. On one date, the payments precede the adjustments. */
export function listSettlements(transaction: Transaction, { profileId, id }: InvoiceRow): Promise<Settlement[]> {
  const payments = transaction
    .selectFrom('payments')
    .select([...COMMON_COLUMNS, 'receivedDate as date', sql<Settlement['type']>`'payment'`.as('type')])
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', id)
    .where('reversedAt', 'is', null);
  const adjustments = transaction
    .selectFrom('adjustments')
    .select([...COMMON_COLUMNS, 'date', sql<Settlement['type']>`adjustment_type::text`.as('type')])
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', id)
    .where('reversedAt', 'is', null);
  return payments.unionAll(adjustments).orderBy('date').orderBy('type').orderBy('sequenceNumber').execute();
}

export async function updateSettlement(
  transaction: Transaction,
  profileId: string,
  settlement: Settlement,
  changes: { vatNgnKobo: number } | { reversedAt: string; isSuperseded: true },
): Promise<void> {
  await transaction
    .updateTable(settlement.type === 'payment' ? 'payments' : 'adjustments')
    .set(changes)
    .where('profileId', '=', profileId)
    .where('id', '=', settlement.id)
    .execute();
}

export async function moveSettlements(
  transaction: Transaction,
  { profileId, id }: InvoiceRow,
  targetInvoiceId: string,
): Promise<void> {
  for (const table of ['payments', 'adjustments'] as const) {
    await transaction
      .updateTable(table)
      .set({ invoiceId: targetInvoiceId })
      .where('profileId', '=', profileId)
      .where('invoiceId', '=', id)
      .execute();
  }
}

export async function restoreSupersededAdjustments(
  transaction: Transaction,
  { profileId, id }: InvoiceRow,
): Promise<void> {
  await transaction
    .updateTable('adjustments')
    .set({ reversedAt: null, isSuperseded: false })
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', id)
    .where('isSuperseded', '=', true)
    .execute();
}
