import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { findTransferPin } from '../transfer-authorization/queries.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { deleteSession } from './session-queries.ts';

export async function revokeSession(
  { database }: Dependencies,
  session: Session,
  revokedSessionId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const transferPin = await findTransferPin(transaction, session.profileId);
    if (transferPin?.authorizedSessionId === revokedSessionId) {
      await requireTransferAuthorization(transaction, session);
    }
    await deleteSession(transaction, session.profileId, revokedSessionId);
    await publishEvent(transaction, session.profileId, { type: 'session.updated' });
  });
}
