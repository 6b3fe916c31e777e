import type { Selectable } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { TransferPins } from '../../database/schema.generated.ts';
import type { Dependencies } from '../../dependencies.ts';
import { areHmacsEqual, calculateHmac } from '../../secrets.ts';
import { consumeQuota, resetQuota } from '../quotas/queries.ts';
import { findTransferPin } from './queries.ts';

const SECRETS = {
  transferPin: { column: 'pinHmac', quotaName: 'pin_attempts', errorCode: 'invalid_transfer_pin' },
  identityNumber: {
    column: 'identityNumberHmac',
    quotaName: 'pin_reset_attempts',
    errorCode: 'invalid_identity_number',
  },
} as const;

/** The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit. */
export async function verifySecret(
  { config, database, clock }: Dependencies,
  profileId: string,
  secretName: keyof typeof SECRETS,
  value: string,
): Promise<Selectable<TransferPins>> {
  const { column, quotaName, errorCode } = SECRETS[secretName];
  const transferPin = await findTransferPin(database, profileId);
  if (transferPin === undefined) {
    throw new ApiError('transfer_pin_not_set', `profileId ${profileId} has no transfer PIN`);
  }

  await consumeQuota(database, quotaName, profileId, clock.now());
  if (!areHmacsEqual(transferPin[column], calculateHmac(config.hmacSecret, profileId, value))) {
    throw new ApiError(errorCode, `${secretName} is wrong`);
  }
  await resetQuota(database, quotaName, profileId);
  return transferPin;
}
