import type { PinChange, PinReset } from '@invoicing/contract/transfer-authorization';
import { DAY_MS } from '@invoicing/domain/dates';
import type { Updateable } from 'kysely';
import { publishEvent } from '../../database/publish-event.ts';
import type { TransferPins } from '../../database/schema.generated.ts';
import type { Dependencies } from '../../dependencies.ts';
import { calculateHmac } from '../../secrets.ts';
import type { Session } from '../../session.ts';
import { resetQuota } from '../quotas/queries.ts';
import { emailSecurityNoticeJob, type NoticeType } from './email-security-notice.ts';
import { updateTransferPin } from './queries.ts';
import { verifySecret } from './verify-secret.ts';

/** Makes `session` the profile's one transfer-authorized session, and e-mails the owner. */
async function grantAuthorization(
  { database, jobQueue }: Dependencies,
  { id, profileId }: Session,
  noticeType: NoticeType,
  changes: Updateable<TransferPins> = {},
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await updateTransferPin(transaction, profileId, { ...changes, authorizedSessionId: id });
    await jobQueue.enqueueJob(transaction, emailSecurityNoticeJob, { profileId, noticeType });
    await publishEvent(transaction, profileId, { type: 'session.updated' });
  });
}

export async function authorizeSession(
  dependencies: Dependencies,
  session: Session,
  transferPin: string,
): Promise<void> {
  const { authorizedSessionId } = await verifySecret(dependencies, session.profileId, 'transferPin', transferPin);
  if (authorizedSessionId !== session.id) {
    await grantAuthorization(dependencies, session, 'session_authorized');
  }
}

export async function changeTransferPin(
  dependencies: Dependencies,
  session: Session,
  { transferPin, newTransferPin }: PinChange,
): Promise<void> {
  await verifySecret(dependencies, session.profileId, 'transferPin', transferPin);
  const pinHmac = calculateHmac(dependencies.config.hmacSecret, session.profileId, newTransferPin);
  await grantAuthorization(dependencies, session, 'pin_changed', { pinHmac });
}

export async function resetTransferPin(
  dependencies: Dependencies,
  session: Session,
  { identityNumber, newTransferPin }: PinReset,
): Promise<void> {
  const { config, database, clock } = dependencies;
  await verifySecret(dependencies, session.profileId, 'identityNumber', identityNumber);
  await grantAuthorization(dependencies, session, 'pin_reset', {
    pinHmac: calculateHmac(config.hmacSecret, session.profileId, newTransferPin),
    transfersBlockedUntil: new Date(clock.now().getTime() + DAY_MS).toISOString(),
  });
  await resetQuota(database, 'pin_attempts', session.profileId);
}
