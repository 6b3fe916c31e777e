import { z } from 'zod';
import { runExclusively } from '../../database/run-exclusively.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findWallet } from '../wallet/queries.ts';
import { applyAccountState } from './apply-account-state.ts';

export const syncKycJob = { name: 'sync-kyc', payloadSchema: z.object({ profileId: z.string() }) };

/** Asks the partner for the result of an undecided or rejected KYC request. */
export async function syncKyc(dependencies: Dependencies, profileId: string): Promise<void> {
  // A job and a webhook often arrive together, and each would create a virtual account.
  await runExclusively(dependencies.database, `sync-kyc:${profileId}`, async (database) => {
    const wallet = await findWallet(database, { profileId });
    if (wallet?.status === 'pending' || wallet?.status === 'rejected') {
      const state = await dependencies.bankingPartner.syncAccount(wallet.partnerCustomerId);
      await applyAccountState({ ...dependencies, database }, profileId, state);
    }
  });
}
