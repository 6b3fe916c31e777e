import { canChangeTransferStatus, isRefundedStatus, type TransferStatus } from '@invoicing/domain/transfer-status';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { setTransferExpenseStatus } from '../expenses/queries.ts';
import { sendNotificationJob } from '../notifications/send-notification.ts';
import { postLedgerEntry } from '../wallet/post-ledger-entry.ts';
import { lockWallet } from '../wallet/queries.ts';
import {
  lockWalletTransaction,
  updateWalletTransaction,
  type WalletTransactionRow,
} from '../wallet/transaction-queries.ts';

/** Takes the wallet's lock first, because a status change can refund. */
export async function lockTransfer(
  transaction: Transaction,
  profileId: string,
  transferId: string,
): Promise<WalletTransactionRow> {
  await lockWallet(transaction, { profileId });
  return lockWalletTransaction(transaction, profileId, 'debit', transferId);
}

/** The only way to change a transfer's status. It ignores a repeated or stale one. `transfer` is from lockTransfer. */
export async function changeTransferStatus(
  { jobQueue, clock }: Dependencies,
  transaction: Transaction,
  transfer: WalletTransactionRow,
  status: TransferStatus,
): Promise<void> {
  if (!canChangeTransferStatus(transfer.status, status)) {
    return;
  }
  const { profileId, id: walletTransactionId } = transfer;
  await updateWalletTransaction(transaction, transfer, { status });
  await setTransferExpenseStatus(transaction, transfer, isRefundedStatus(status) ? 'needs_review' : 'paid');
  if (isRefundedStatus(status)) {
    await postLedgerEntry(transaction, profileId, {
      walletTransactionId,
      entryType: 'refund',
      amountKobo: transfer.amountKobo + transfer.feeKobo,
      createdAt: clock.now().toISOString(),
    });
    await jobQueue.enqueueJob(transaction, sendNotificationJob, { profileId, walletTransactionId });
  }
  await publishEvent(transaction, profileId, { type: 'wallet.updated' });
}

export async function applyPartnerStatus(
  dependencies: Dependencies,
  profileId: string,
  transferId: string,
  status: TransferStatus,
): Promise<void> {
  if (status !== 'pending') {
    await dependencies.database.transaction().execute(async (transaction) => {
      await changeTransferStatus(
        dependencies,
        transaction,
        await lockTransfer(transaction, profileId, transferId),
        status,
      );
    });
  }
}
