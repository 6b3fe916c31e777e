import type { Dependencies } from '../../dependencies.ts';
import type { BankEvent } from '../../ports/banking-partner.ts';
import { recordUnmatchedEvent } from '../unmatched-events/record-unmatched-event.ts';
import { findWallet } from '../wallet/queries.ts';
import { applyAccountState } from './apply-account-state.ts';
import { syncKyc } from './sync-kyc.ts';

export async function handleAccountEvent(
  dependencies: Dependencies,
  event: Extract<BankEvent, { type: 'account' }>,
): Promise<void> {
  const wallet = await findWallet(dependencies.database, { partnerCustomerId: event.customerId });
  if (wallet === undefined) {
    await recordUnmatchedEvent(dependencies, `account:${event.customerId}`, event);
  } else if (event.rejectionReason === null) {
    await syncKyc(dependencies, wallet.profileId);
  } else {
    await applyAccountState(dependencies, wallet.profileId, { status: 'rejected', reason: event.rejectionReason });
  }
}
