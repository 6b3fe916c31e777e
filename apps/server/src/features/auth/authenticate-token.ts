import { MINUTE_MS } from '@invoicing/domain/dates';

import type { Dependencies } from '../../dependencies.ts';
import { hashToken } from '../../secrets.ts';
import type { Session } from '../../session.ts';
import { findSessionByToken, updateLastUsedAt } from './session-queries.ts';

// Keeps a write off nearly every request.
const LAST_USED_PRECISION_MS = 10 * MINUTE_MS;

export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Session | undefined> {
  const now = clock.now();
  const session = await findSessionByToken(database, hashToken(token), now);
  if (session !== undefined && now.getTime() - Date.parse(session.lastUsedAt) > LAST_USED_PRECISION_MS) {
    await updateLastUsedAt(database, session, now);
  }
  return session;
}
