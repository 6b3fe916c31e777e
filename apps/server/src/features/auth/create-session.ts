import type { SignIn } from '@invoicing/contract/auth';
import type { Profile } from '@invoicing/contract/profile';

import { ApiError } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { areHmacsEqual, calculateHmac, generateToken, hashToken } from '../../secrets.ts';
import { getProfile, upsertProfile } from '../profile/queries.ts';
import { consumeQuota, refundQuota } from '../quotas/queries.ts';
import { insertSession } from './session-queries.ts';
import { consumeCodeAttempt, deleteSignInCode } from './sign-in-code-queries.ts';

export async function createSession(
  { config, database, clock }: Dependencies,
  { email, code, deviceName }: SignIn,
): Promise<{ token: string; profile: Profile }> {
  const now = clock.now();
  const token = generateToken();
  // A wrong code returns instead of throwing, so that the transaction commits both attempt counters.
  const profile = await database.transaction().execute(async (transaction) => {
    await consumeQuota(transaction, 'sign_in_failures', email, now);
    const codeHmac = await consumeCodeAttempt(transaction, email, now);
    if (codeHmac === undefined || !areHmacsEqual(codeHmac, calculateHmac(config.hmacSecret, email, code))) {
      return undefined;
    }
    await refundQuota(transaction, 'sign_in_failures', email);
    await deleteSignInCode(transaction, email);

    const profileId = await upsertProfile(transaction, email, now);
    const createdAt = now.toISOString();
    await insertSession(transaction, {
      profileId,
      tokenHash: hashToken(token),
      deviceName,
      createdAt,
      lastUsedAt: createdAt,
    });
    await publishEvent(transaction, profileId, { type: 'session.updated' });
    return getProfile(transaction, profileId);
  });
  if (profile === undefined) {
    throw new ApiError('invalid_sign_in_code', 'code is wrong, expired or already used');
  }
  return { token, profile };
}
