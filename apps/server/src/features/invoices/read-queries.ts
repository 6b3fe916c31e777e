import type { InvoiceListQuery } from '@invoicing/contract/invoices';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { containsText, formatTimestamp, selectName } from '../../database/expressions.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';

export const IS_OUTSTANDING = sql<SqlBool>`invoices.voided_at is null and invoices.sent_at is not null and invoices.paid_date is null`;

/** The SQL form of getInvoiceStatus, for filtering. */
export function hasInvoiceStatus(status: NonNullable<InvoiceListQuery['status']>, today: string): RawBuilder<SqlBool> {
  const isNotYetDue = sql`${IS_OUTSTANDING} and invoices.due_date >= ${today}`;
  return {
    void: sql<SqlBool>`invoices.voided_at is not null`,
    draft: sql<SqlBool>`invoices.voided_at is null and invoices.sent_at is null`,
    paid: sql<SqlBool>`invoices.voided_at is null and invoices.paid_date is not null`,
    outstanding: IS_OUTSTANDING,
    overdue: sql<SqlBool>`${IS_OUTSTANDING} and invoices.due_date < ${today}`,
    partially_paid: sql<SqlBool>`${isNotYetDue} and invoices.paid_minor + invoices.adjusted_minor > 0`,
    sent: sql<SqlBool>`${isNotYetDue} and invoices.paid_minor + invoices.adjusted_minor = 0`,
  }[status];
}

export function selectInvoices(database: Database, profileId: string) {
  return database
    .selectFrom('invoices')
    .select(selectName('clients', 'invoices.clientId').$notNull().as('clientName'))
    .where('invoices.profileId', '=', profileId);
}

export async function listInvoiceRows(database: Database, profileId: string, query: InvoiceListQuery, today: string) {
  const { status, clientId, projectId, search } = query;
  let invoices = selectInvoices(database, profileId)
    .select(['invoices.id', 'invoices.sequenceNumber', 'number', 'clientId', 'projectId', 'currency'])
    .select(['issueDate', 'dueDate', 'paidDate', 'sentAt', 'voidedAt', 'totalMinor', 'paidMinor', 'adjustedMinor']);
  if (status) {
    invoices = invoices.where(hasInvoiceStatus(status, today));
  }
  if (clientId) {
    invoices = invoices.where('clientId', '=', clientId);
  }
  if (projectId) {
    invoices = invoices.where('projectId', '=', projectId);
  }
  if (search) {
    // Given the ids instead of a join, the planner can use the indexes of both conditions.
    const clients = await database
      .selectFrom('clients')
      .select('id')
      .where('profileId', '=', profileId)
      .where(containsText('name', search))
      .execute();
    invoices = invoices.where(
      sql<SqlBool>`(client_id = any(${clients.map(({ id }) => id)}) or ${containsText('number', search)})`,
    );
  }
  return fetchPage(invoices, sortByCreation('invoices'), query);
}

// Numeric columns are cast to text, because a JSON aggregate would turn them into floats.

function selectItems(database: Database, profileId: string, invoiceId: string) {
  return database
    .selectFrom('invoiceItems')
    .select(['description', 'unitPriceMinor', sql<string>`quantity::text`.as('quantity')])
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', invoiceId)
    .orderBy('itemIndex');
}

function selectPayments(database: Database, profileId: string, invoiceId: string) {
  return database
    .selectFrom('payments')
    .leftJoin('receipts', (join) =>
      join.onRef('receipts.profileId', '=', 'payments.profileId').onRef('receipts.paymentId', '=', 'payments.id'),
    )
    .select(['id', 'invoiceId', 'source', 'walletTransactionId', 'amountMinor', 'amountNgnKobo', 'receivedDate'])
    .select([sql<string>`fx_rate::text`.as('fxRate'), 'fxRateDate', 'isRateEstimated'])
    .select(formatTimestamp('receivedAt').as('receivedAt'))
    .select(formatTimestamp<string | null>('receipts.sentAt').as('receiptSentAt'))
    .where('payments.profileId', '=', profileId)
    .where('invoiceId', '=', invoiceId)
    .where('reversedAt', 'is', null)
    .orderBy('receivedDate')
    .orderBy('sequenceNumber');
}

function selectAdjustments(database: Database, profileId: string, invoiceId: string) {
  return database
    .selectFrom('adjustments')
    .select(['id', 'invoiceId', 'adjustmentType', 'amountMinor', 'amountNgnKobo', 'date', 'hasCreditNote'])
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', invoiceId)
    .where('reversedAt', 'is', null)
    .orderBy('date')
    .orderBy('sequenceNumber');
}

export function findInvoiceDetailRow(database: Database, profileId: string, invoiceId: string) {
  return selectInvoices(database, profileId)
    .innerJoin('clients', 'clients.id', 'invoices.clientId')
    .leftJoin('projects', 'projects.id', 'invoices.projectId')
    .selectAll('invoices')
    .select([
      'clients.email as clientEmail',
      'projects.name as projectName',
      jsonArrayFrom(selectItems(database, profileId, invoiceId)).as('items'),
      jsonArrayFrom(selectPayments(database, profileId, invoiceId)).as('payments'),
      jsonArrayFrom(selectAdjustments(database, profileId, invoiceId)).as('adjustments'),
    ])
    .where('invoices.id', '=', invoiceId)
    .executeTakeFirst();
}

export async function hasPaymentsOrAdjustments(
  database: Database,
  profileId: string,
  invoiceId: string,
): Promise<boolean> {
  const payment = await selectPayments(database, profileId, invoiceId).executeTakeFirst();
  const adjustment = await selectAdjustments(database, profileId, invoiceId).executeTakeFirst();
  return payment !== undefined || adjustment !== undefined;
}

/** Includes the reversed payments. */
export function listPaymentIds(database: Database, profileId: string, invoiceId: string): Promise<{ id: string }[]> {
  return database
    .selectFrom('payments')
    .select('id')
    .where('profileId', '=', profileId)
    .where('invoiceId', '=', invoiceId)
    .execute();
}
