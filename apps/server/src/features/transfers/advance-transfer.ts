import { isDefinitelyRejected } from '@invoicing/domain/transfer-status';
import type { Dependencies } from '../../dependencies.ts';
import type { TransferRequest } from '../../ports/banking-partner.ts';
import { lockWalletTransaction } from '../wallet/transaction-queries.ts';
import { applyPartnerStatus, changeTransferStatus, lockTransfer } from './change-transfer-status.ts';
import { findTransfer, insertAttempt, listAttempts, markAttemptRejected } from './queries.ts';

/** Returns undefined when the transfer is no longer pending: a refunded transfer must never be submitted. */
function startAttempt(
  { database, clock }: Dependencies,
  profileId: string,
  transferId: string,
): Promise<number | undefined> {
  return database.transaction().execute(async (transaction) => {
    const { status } = await lockWalletTransaction(transaction, profileId, 'debit', transferId);
    return status === 'pending' ? insertAttempt(transaction, profileId, transferId, clock.now()) : undefined;
  });
}

/** Applies the partner's status. Returns false when the partner has no record of the transfer. */
async function verifyTransfer(dependencies: Dependencies, profileId: string, transferId: string): Promise<boolean> {
  const partnerTransfer = await dependencies.bankingPartner.getTransfer(transferId);
  if (partnerTransfer !== null) {
    await applyPartnerStatus(dependencies, profileId, transferId, partnerTransfer.status);
  }
  return partnerTransfer !== null;
}

async function failIfDefinitelyRejected(
  dependencies: Dependencies,
  profileId: string,
  transferId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    // The lock keeps another worker from starting an attempt between the check and the refund.
    const transfer = await lockTransfer(transaction, profileId, transferId);
    if (isDefinitelyRejected(await listAttempts(transaction, profileId, transferId), dependencies.clock.now())) {
      await changeTransferStatus(dependencies, transaction, transfer, 'failed');
    }
  });
}

async function submitTransfer(dependencies: Dependencies, profileId: string, request: TransferRequest): Promise<void> {
  const { database, bankingPartner, logger } = dependencies;
  const transferId = request.reference;
  const attemptId = await startAttempt(dependencies, profileId, transferId);
  if (attemptId === undefined) {
    return;
  }

  const submission = await bankingPartner.initiateTransfer(request);
  if (!('reason' in submission)) {
    await applyPartnerStatus(dependencies, profileId, transferId, submission.status);
    return;
  }
  logger.warn({ transferId, ...submission }, 'The banking partner did not confirm a transfer');
  if (submission.status === 'rejected') {
    await markAttemptRejected(database, attemptId);
    if (!(await verifyTransfer(dependencies, profileId, transferId))) {
      await failIfDefinitelyRejected(dependencies, profileId, transferId);
    }
  }
}

/** Asks the partner about a pending transfer, and submits it under the same reference if the partner has no record. */
export async function advanceTransfer(
  dependencies: Dependencies,
  profileId: string,
  transferId: string,
): Promise<void> {
  const transfer = await findTransfer(dependencies.database, profileId, transferId);
  if (transfer?.status !== 'pending') {
    return;
  }
  const attempts = await listAttempts(dependencies.database, profileId, transferId);
  if (attempts.length === 0 || !(await verifyTransfer(dependencies, profileId, transferId))) {
    await submitTransfer(dependencies, profileId, { ...transfer, reference: transferId });
  }
}
