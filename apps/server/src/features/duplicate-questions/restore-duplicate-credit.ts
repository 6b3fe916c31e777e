import type { Transaction } from '../../database/database.ts';
import { lockWalletTransaction, updateWalletTransaction } from '../wallet/transaction-queries.ts';
import { findConfirmedDuplicate, withdrawQuestion } from './queries.ts';

/** For an external payment or income that is being removed: a credit that was the same money must count again. */
export async function restoreDuplicateCredit(
  transaction: Transaction,
  profileId: string,
  recordId: string,
): Promise<void> {
  const duplicate = await findConfirmedDuplicate(transaction, profileId, recordId);
  const credit = duplicate && (await lockWalletTransaction(transaction, profileId, 'credit', duplicate.creditId));
  if (credit?.creditType === 'already_recorded') {
    await updateWalletTransaction(transaction, credit, { creditType: 'unassigned' });
    await withdrawQuestion(transaction, credit);
  }
}
