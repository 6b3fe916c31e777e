import type { SessionSummary } from '@invoicing/contract/auth';
import type { Page, PageQuery } from '@invoicing/contract/pagination';
import { DAY_MS } from '@invoicing/domain/dates';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { fetchPage, sortByCreation } from '../../database/pagination.ts';
import type { Sessions } from '../../database/schema.generated.ts';
import type { Session } from '../../session.ts';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;

function getIdleCutoff(now: Date): string {
  return new Date(now.getTime() - IDLE_TIMEOUT_MS).toISOString();
}

export function selectActiveSessions(database: Database, now: Date) {
  return database.selectFrom('sessions').where('sessions.lastUsedAt', '>', getIdleCutoff(now));
}

export function findSessionByToken(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<(Session & { lastUsedAt: string }) | undefined> {
  return selectActiveSessions(database, now)
    .select(['id', 'profileId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function listActiveSessionIds(database: Database, profileId: string, now: Date): Promise<string[]> {
  const sessions = await selectActiveSessions(database, now).select('id').where('profileId', '=', profileId).execute();
  return sessions.map((session) => session.id);
}

export async function listSessions(
  database: Database,
  session: Session,
  query: PageQuery,
  now: Date,
): Promise<Page<SessionSummary>> {
  const sessions = selectActiveSessions(database, now)
    .leftJoin('transferPins', 'transferPins.profileId', 'sessions.profileId')
    .select(['id', 'sequenceNumber', 'deviceName', 'lastUsedAt', 'createdAt', 'authorizedSessionId'])
    .where('sessions.profileId', '=', session.profileId);
  const page = await fetchPage(sessions, sortByCreation('sessions'), query);
  const items = page.items.map((row) => ({
    ...row,
    isCurrent: row.id === session.id,
    isTransferAuthorized: row.id === row.authorizedSessionId,
  }));
  return { ...page, items };
}

export async function insertSession(database: Database, session: Insertable<Sessions>): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function updateLastUsedAt(database: Database, session: Session, now: Date): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now.toISOString() })
    .where('profileId', '=', session.profileId)
    .where('id', '=', session.id)
    .execute();
}

export async function deleteSession(database: Database, profileId: string, sessionId: string): Promise<void> {
  await deleteOwnedRow(database, 'sessions', profileId, sessionId);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', getIdleCutoff(now)).execute();
}
