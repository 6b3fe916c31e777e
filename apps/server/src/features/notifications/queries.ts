import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Session } from '../../session.ts';
import { selectActiveSessions } from '../auth/session-queries.ts';

export async function upsertPushToken(database: Database, session: Session, pushToken: string): Promise<void> {
  const owner = { profileId: session.profileId, sessionId: session.id };
  await database
    .deleteFrom('pushTokens')
    .where((expression) => expression.and(owner))
    .where('pushToken', '<>', pushToken)
    .execute();
  await database
    .insertInto('pushTokens')
    .values({ ...owner, pushToken })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(owner))
    .execute();
}

export async function listPushTokens(database: Database, profileId: string, now: Date): Promise<string[]> {
  const rows = await selectActiveSessions(database, now)
    .innerJoin('pushTokens', 'sessionId', 'sessions.id')
    .select('pushToken')
    .where('pushTokens.profileId', '=', profileId)
    .execute();
  return rows.map((row) => row.pushToken);
}

export async function deletePushTokens(database: Database, pushTokens: string[]): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where('pushToken', '=', sql<string>`any(${pushTokens})`)
    .execute();
}
