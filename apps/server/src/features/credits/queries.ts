import { calculateBalanceDue } from '@invoicing/domain/invoice-status';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { IS_OUTSTANDING, selectInvoices } from '../invoices/read-queries.ts';

/** Bounds the cost of suggestions for a profile with very many unpaid invoices. */
const MAX_CANDIDATE_COUNT = 500;

/** Returns the newest outstanding invoices. */
export async function listCandidateInvoices(database: Database, profileId: string) {
  const invoices = await selectInvoices(database, profileId)
    .select(['invoices.id', 'number', 'clientId', 'currency', 'totalMinor', 'vatMinor', 'paidMinor', 'adjustedMinor'])
    .where(IS_OUTSTANDING)
    .orderBy('invoices.sequenceNumber', 'desc')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
  return invoices.map((invoice) => ({ ...invoice, balanceDueMinor: calculateBalanceDue(invoice) }));
}

function selectActivePayments(database: Database, profileId: string) {
  return database.selectFrom('payments').where('payments.profileId', '=', profileId).where('reversedAt', 'is', null);
}

/** Returns the clients whose invoices the sender's latest credits paid. */
export async function listSenderClientIds(
  database: Database,
  profileId: string,
  senderName: string | null,
): Promise<string[]> {
  const creditIds = database
    .selectFrom('walletTransactions')
    .select('id')
    .where('profileId', '=', profileId)
    .where('counterpartyName', '=', senderName)
    .where(sql<boolean>`direction = 'credit' and unallocated_kobo < amount_kobo`)
    .orderBy('sequenceNumber', 'desc')
    .limit(10);
  const rows = await selectActivePayments(database, profileId)
    .select('clientId')
    .where('walletTransactionId', '=', sql<string>`any(array${creditIds})`)
    .execute();
  return rows.map((row) => row.clientId);
}

export function listAllocations(database: Database, profileId: string, creditId: string) {
  return selectActivePayments(database, profileId)
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .innerJoin('clients', 'clients.id', 'payments.clientId')
    .select(['payments.id as paymentId', 'invoiceId', 'number as invoiceNumber', 'clients.name as clientName'])
    .select(['amountNgnKobo as amountKobo', 'amountMinor', 'totalMinor', 'paidMinor', 'adjustedMinor'])
    .where('walletTransactionId', '=', creditId)
    .orderBy('payments.sequenceNumber')
    .execute();
}
