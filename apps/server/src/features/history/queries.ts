import type { PaymentSummary } from '@invoicing/contract/history';
import type { Page, PageQuery } from '@invoicing/contract/pagination';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { hasEstimatedRate, sumColumn } from '../../database/expressions.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';

export type HistoryOwner = { clientId: string } | { projectId: string };

const BILLED_MINOR = sql<number>`case when voided_at is null then total_minor else least(paid_minor, total_minor) end`;

const NAIRA_TOTAL = [sumColumn('amountNgnKobo').as('amountNgnKobo'), hasEstimatedRate().as('isRateEstimated')];

function selectSentInvoices(database: Database, profileId: string, owner: HistoryOwner) {
  return database
    .selectFrom('invoices')
    .where('invoices.profileId', '=', profileId)
    .where((expression) => expression.and(owner))
    .where('sentAt', 'is not', null);
}

/** Foreign invoices are listed instead of summed, because each converts at the rate of its own issue date. */
export function getHistoryRow(database: Database, profileId: string, owner: HistoryOwner) {
  const invoices = selectSentInvoices(database, profileId, owner);
  const nairaInvoices = invoices
    .select(sql<number>`sum(${BILLED_MINOR})::bigint`.as('billedKobo'))
    .where('currency', '=', 'NGN');
  const foreignInvoices = invoices
    .select(['currency', 'issueDate as date', BILLED_MINOR.as('amountMinor')])
    .where('currency', '<>', 'NGN');
  const payments = database
    .selectFrom('payments')
    .select(NAIRA_TOTAL)
    .where('profileId', '=', profileId)
    .where((expression) =>
      'clientId' in owner
        ? expression.and(owner)
        : expression('invoiceId', '=', sql<string>`any(array${invoices.select('id')})`),
    )
    .where('reversedAt', 'is', null);
  const incomes = database
    .selectFrom('incomes')
    .select(NAIRA_TOTAL)
    .where('profileId', '=', profileId)
    .where('clientId', '=', 'clientId' in owner ? owner.clientId : null);
  const expenses = database
    .selectFrom('expenses')
    .select(NAIRA_TOTAL)
    .where((expression) => expression.and({ ...owner, profileId, status: 'paid' }));

  return database
    .selectNoFrom([
      nairaInvoices.as('billedKobo'),
      jsonArrayFrom(foreignInvoices).as('foreignInvoices'),
      jsonObjectFrom(payments).$notNull().as('payments'),
      jsonObjectFrom(incomes).$notNull().as('incomes'),
      jsonObjectFrom(expenses).$notNull().as('expenses'),
    ])
    .executeTakeFirstOrThrow();
}

export function listClientPayments(
  database: Database,
  profileId: string,
  query: PageQuery & { clientId: string },
): Promise<Page<PaymentSummary>> {
  const payments = database
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .where('payments.clientId', '=', query.clientId)
    .select([
      'payments.id',
      'payments.sequenceNumber',
      'receivedDate as date',
      'invoiceId',
      'number as invoiceNumber',
      'currency',
      'amountMinor',
      'amountNgnKobo',
    ])
    .where('payments.profileId', '=', profileId)
    .where('reversedAt', 'is', null);
  return fetchPage(database.selectFrom(payments.as('payments')).selectAll(), sortByDate('payments'), query);
}
