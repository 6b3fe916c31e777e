import { type Insertable, sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Reminders } from '../../database/schema.generated.ts';
import { IS_OUTSTANDING } from '../invoices/read-queries.ts';

/** Returns the outstanding invoices, due on one of dueDates and sent before sentBefore, that can get a reminder. */
export function listRemindableInvoices(database: Database, dueDates: string[], sentBefore: Date) {
  return database
    .selectFrom('profiles')
    .innerJoin('invoices', 'invoices.profileId', 'profiles.id')
    .innerJoin('clients', 'clients.id', 'invoices.clientId')
    .select(['invoices.id', 'invoices.profileId', 'issueDate'])
    .where(sql.ref<boolean>('shouldSendReminders'))
    .where(IS_OUTSTANDING)
    .where('dueDate', 'in', dueDates)
    .where('sentAt', '<', sentBefore.toISOString())
    .where('clients.email', 'is not', null)
    .execute();
}

/** Returns false when the reminder exists. */
export async function insertReminder(transaction: Transaction, reminder: Insertable<Reminders>): Promise<boolean> {
  const row = await transaction
    .insertInto('reminders')
    .values(reminder)
    .onConflict((conflict) => conflict.doNothing())
    .returning('date')
    .executeTakeFirst();
  return row !== undefined;
}
