import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { TransferPins } from '../../database/schema.generated.ts';

export function findTransferPin(database: Database, profileId: string): Promise<Selectable<TransferPins> | undefined> {
  return database.selectFrom('transferPins').selectAll().where('profileId', '=', profileId).executeTakeFirst();
}

export async function insertTransferPin(database: Database, transferPin: Insertable<TransferPins>): Promise<void> {
  await database.insertInto('transferPins').values(transferPin).execute();
}

export async function updateTransferPin(
  database: Database,
  profileId: string,
  changes: Updateable<TransferPins>,
): Promise<void> {
  await database.updateTable('transferPins').set(changes).where('profileId', '=', profileId).execute();
}
