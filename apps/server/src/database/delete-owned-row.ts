import { requireFound } from '../api-error.ts';
import type { Database } from './database.ts';

type OwnedTable = 'clients' | 'expenses' | 'incomes' | 'projects' | 'receiptImages' | 'sessions' | 'vendors';

/** Throws not_found unless profileId owns the row. */
export async function deleteOwnedRow(
  database: Database,
  table: OwnedTable,
  profileId: string,
  id: string,
): Promise<void> {
  const row = await database
    .deleteFrom(table)
    .where('profileId', '=', profileId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  requireFound(row, `id ${id} in ${table}`);
}
