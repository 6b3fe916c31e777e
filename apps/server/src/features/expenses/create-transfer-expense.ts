import type { NewTransfer } from '@invoicing/contract/transfers';
import { ApiError } from '../../api-error.ts';
import type { Transaction } from '../../database/database.ts';
import { type DatedAmount, getNairaValue } from '../fx-rates/naira-value.ts';
import type { WalletTransactionRow } from '../wallet/transaction-queries.ts';
import { insertExpenses, lockExpense } from './queries.ts';
import { resolveClientId } from './resolve-client-id.ts';

export async function createTransferExpense(
  transaction: Transaction,
  transfer: WalletTransactionRow,
  expense: NonNullable<NewTransfer['expense']>,
): Promise<void> {
  const { profileId, vendorId, note } = transfer;
  const amount: DatedAmount = { amountMinor: transfer.amountKobo, currency: 'NGN', date: transfer.date };
  await insertExpenses(transaction, [
    {
      ...expense,
      ...amount,
      ...(await getNairaValue(transaction, amount)),
      profileId,
      vendorId,
      note,
      clientId: await resolveClientId(transaction, profileId, expense),
      source: 'wallet_transfer',
      status: 'pending',
      walletTransactionId: transfer.id,
    },
  ]);

  const { walletTransactionId } = await lockExpense(transaction, profileId, expense.id);
  if (walletTransactionId !== transfer.id) {
    throw new ApiError('id_conflict', `expenseId ${expense.id} belongs to another expense`);
  }
}
