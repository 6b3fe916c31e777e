import type { ImportRecordType } from '@invoicing/contract/imports';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export async function listExistingIds(
  database: Database,
  table: ImportRecordType,
  profileId: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom(table)
    .select('id')
    .where('profileId', '=', profileId)
    .where('id', 'in', sql<string>`(select unnest(${ids}::uuid[]))`)
    .execute();
  return new Set(rows.map((row) => row.id));
}
