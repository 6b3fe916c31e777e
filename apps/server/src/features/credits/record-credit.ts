import { getLagosDate } from '@invoicing/domain/dates';
import type { Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PartnerCredit } from '../../ports/banking-partner.ts';
import { detectDuplicate } from '../duplicate-questions/queries.ts';
import { sendNotificationJob } from '../notifications/send-notification.ts';
import { recordUnmatchedEvent } from '../unmatched-events/record-unmatched-event.ts';
import { postLedgerEntry } from '../wallet/post-ledger-entry.ts';
import { lockWallet, type WalletRow } from '../wallet/queries.ts';
import { findByProviderRef, insertWalletTransaction } from '../wallet/transaction-queries.ts';
import { addLateNarration } from './add-late-narration.ts';
import { matchCredit } from './match-credit.ts';

async function lockReceivingWallet(
  transaction: Transaction,
  { customerId, accountNumber }: PartnerCredit,
): Promise<WalletRow | undefined> {
  if (customerId !== null) {
    return lockWallet(transaction, { partnerCustomerId: customerId });
  }
  return accountNumber === null ? undefined : lockWallet(transaction, { accountNumber });
}

/** Returns false when the credit matches no wallet or is already recorded. */
async function recordNewCredit(
  dependencies: Dependencies,
  transaction: Transaction,
  partnerCredit: PartnerCredit,
): Promise<boolean> {
  const wallet = await lockReceivingWallet(transaction, partnerCredit);
  if (wallet === undefined) {
    return false;
  }
  const { profileId } = wallet;
  const { providerRef, amountKobo, feeKobo } = partnerCredit;
  const receivedAt = partnerCredit.receivedAt ?? dependencies.clock.now();
  const credit = await insertWalletTransaction(transaction, {
    profileId,
    direction: 'credit',
    status: 'success',
    providerRef,
    amountKobo,
    feeKobo,
    counterpartyName: partnerCredit.senderName,
    counterpartyBank: partnerCredit.senderBank,
    counterpartyAccount: partnerCredit.senderAccount,
    note: partnerCredit.narration,
    creditType: 'unassigned',
    unallocatedKobo: amountKobo,
    date: getLagosDate(receivedAt),
    createdAt: receivedAt.toISOString(),
  });
  if (credit === undefined) {
    return false;
  }
  await postLedgerEntry(transaction, profileId, {
    walletTransactionId: credit.id,
    entryType: 'credit',
    amountKobo: amountKobo - feeKobo,
    createdAt: credit.createdAt,
  });
  await matchCredit(dependencies, transaction, credit);
  await detectDuplicate(transaction, credit);
  await dependencies.jobQueue.enqueueJob(transaction, sendNotificationJob, {
    profileId,
    walletTransactionId: credit.id,
  });
  await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  return true;
}

/** Records a verified credit, once for each providerRef, whether a webhook or a reconciliation reports it. */
export async function recordCredit(
  dependencies: Dependencies,
  partnerCredit: PartnerCredit,
): Promise<'recorded' | 'known' | 'unmatched'> {
  const { database } = dependencies;
  if (
    await database.transaction().execute((transaction) => recordNewCredit(dependencies, transaction, partnerCredit))
  ) {
    return 'recorded';
  }
  const knownCredit = await findByProviderRef(database, 'credit', partnerCredit.providerRef);
  if (knownCredit !== undefined) {
    await addLateNarration(dependencies, knownCredit, partnerCredit);
    return 'known';
  }
  await recordUnmatchedEvent(dependencies, `credit:${partnerCredit.providerRef}`, {
    type: 'credit',
    credit: partnerCredit,
  });
  return 'unmatched';
}
