import { MIN_TRANSFER_KOBO } from '@invoicing/contract/transfers';
import { z } from 'zod';
import { ApiError } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { deleteFilesJob, getProfileDirectory } from '../files/delete-files.ts';
import { deleteProfileRow } from '../profile/queries.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { selectPendingTransfers } from '../transfers/queries.ts';
import { lockWallet, updateWallet, type WalletRow } from '../wallet/queries.ts';

export const closeAccountJob = { name: 'close-account', payloadSchema: z.object({ partnerAccountId: z.string() }) };

/** The wallet's row, transactions and ledger stay: anti-money-laundering law requires them for five years. */
async function closeWallet(
  { bankingPartner, jobQueue }: Dependencies,
  transaction: Transaction,
  { profileId, balanceKobo, partnerAccountId }: WalletRow,
): Promise<void> {
  const pendingTransfer = await selectPendingTransfers(transaction)
    .where('profileId', '=', profileId)
    .executeTakeFirst();
  if (pendingTransfer !== undefined) {
    throw new ApiError('transfer_pending', `transferId ${pendingTransfer.id} is pending`);
  }
  if (balanceKobo >= MIN_TRANSFER_KOBO + bankingPartner.calculateTransferFee(MIN_TRANSFER_KOBO)) {
    throw new ApiError('wallet_not_empty', `balanceKobo ${balanceKobo} can still be transferred`);
  }
  await updateWallet(transaction, profileId, { status: 'closed' });
  if (partnerAccountId !== null) {
    await jobQueue.enqueueJob(transaction, closeAccountJob, { partnerAccountId });
  }
}

export async function deleteProfile(dependencies: Dependencies, session: Session): Promise<void> {
  const { profileId } = session;
  await dependencies.database.transaction().execute(async (transaction) => {
    await requireTransferAuthorization(transaction, session);
    const wallet = await lockWallet(transaction, { profileId });
    if (wallet !== undefined) {
      await closeWallet(dependencies, transaction, wallet);
    }
    await deleteProfileRow(transaction, profileId);
    await dependencies.jobQueue.enqueueJob(transaction, deleteFilesJob, {
      storagePath: getProfileDirectory(profileId),
    });
    await publishEvent(transaction, profileId, { type: 'session.updated' });
  });
}
