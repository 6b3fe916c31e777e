import type { Page, PageQuery } from '@invoicing/contract/pagination';
import type { RecurringInvoice } from '@invoicing/contract/recurring-invoices';
import { calculateInvoiceTotals } from '@invoicing/domain/invoice-totals';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { selectName } from '../../database/expressions.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';
import type { RecurringInvoices } from '../../database/schema.generated.ts';

export type ScheduleRow = Selectable<RecurringInvoices>;

function selectSchedules(database: Database, profileId: string) {
  return database
    .selectFrom('recurringInvoices')
    .selectAll()
    .select(selectName('clients', 'clientId').$notNull().as('clientName'))
    .where('profileId', '=', profileId);
}

function convertSchedule(row: ScheduleRow & { clientName: string }): RecurringInvoice {
  return { ...row, currency: row.template.currency, totalMinor: calculateInvoiceTotals(row.template).totalMinor };
}

export async function listSchedules(
  database: Database,
  profileId: string,
  query: PageQuery,
): Promise<Page<RecurringInvoice>> {
  const page = await fetchPage(selectSchedules(database, profileId), sortByCreation('recurringInvoices'), query);
  return { ...page, items: page.items.map(convertSchedule) };
}

export async function getSchedule(
  database: Database,
  profileId: string,
  scheduleId: string,
): Promise<RecurringInvoice> {
  const row = await selectSchedules(database, profileId).where('id', '=', scheduleId).executeTakeFirst();
  return convertSchedule(requireFound(row, `recurringInvoiceId ${scheduleId}`));
}

export function lockSchedule(
  transaction: Transaction,
  profileId: string,
  scheduleId: string,
): Promise<ScheduleRow | undefined> {
  return selectSchedules(transaction, profileId).where('id', '=', scheduleId).forUpdate().executeTakeFirst();
}

export function listDueSchedules(database: Database, today: string): Promise<{ id: string; profileId: string }[]> {
  return database
    .selectFrom('recurringInvoices')
    .select(['id', 'profileId'])
    .where('status', '=', sql.lit('active'))
    .where('nextDate', '<=', today)
    .execute();
}

/** Skips a schedule whose id exists. */
export async function insertSchedule(transaction: Transaction, schedule: Insertable<RecurringInvoices>): Promise<void> {
  await transaction
    .insertInto('recurringInvoices')
    .values(schedule)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateScheduleRow(
  transaction: Transaction,
  { profileId, id }: ScheduleRow,
  changes: Updateable<RecurringInvoices>,
): Promise<void> {
  await transaction
    .updateTable('recurringInvoices')
    .set(changes)
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .execute();
}
