import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { Session } from '../../session.ts';
import { findTransferPin } from './queries.ts';

/**
 * Guards every action that moves or redirects money: access to the mailbox must not be access to the wallet. A profile
 * without a PIN has no wallet, so any of its sessions passes.
 */
export async function requireTransferAuthorization(
  database: Database,
  session: Session,
): Promise<{ transfersBlockedUntil: string | null }> {
  const transferPin = await findTransferPin(database, session.profileId);
  if (transferPin !== undefined && transferPin.authorizedSessionId !== session.id) {
    throw new ApiError('transfer_authorization_required', `sessionId ${session.id} has not submitted the transfer PIN`);
  }
  return { transfersBlockedUntil: transferPin?.transfersBlockedUntil ?? null };
}
