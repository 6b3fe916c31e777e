import type { Dependencies } from '../../dependencies.ts';
import { deleteExpiredQuotaUsage } from '../quotas/queries.ts';
import { deleteExpiredSessions } from './session-queries.ts';
import { deleteExpiredSignInCodes } from './sign-in-code-queries.ts';

export async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  await deleteExpiredSignInCodes(database, clock.now());
  await deleteExpiredSessions(database, clock.now());
  await deleteExpiredQuotaUsage(database, clock.now());
}
