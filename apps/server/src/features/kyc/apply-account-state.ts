import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AccountState } from '../../ports/banking-partner.ts';
import { sendNotificationJob } from '../notifications/send-notification.ts';
import { lockWallet, updateWallet } from '../wallet/queries.ts';

/** Events repeat and arrive in any order, so a rejection changes only a pending wallet. */
export async function applyAccountState(
  { database, jobQueue }: Dependencies,
  profileId: string,
  state: AccountState,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const status = (await lockWallet(transaction, { profileId }))?.status;
    if (state.status === 'active' && (status === 'pending' || status === 'rejected')) {
      const { accountId, ...account } = state;
      await updateWallet(transaction, profileId, { ...account, partnerAccountId: accountId, rejectionReason: null });
    } else if (state.status === 'rejected' && status === 'pending') {
      await updateWallet(transaction, profileId, { status: 'rejected', rejectionReason: state.reason });
    } else {
      return;
    }
    await jobQueue.enqueueJob(transaction, sendNotificationJob, { profileId, walletTransactionId: null });
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  });
}
