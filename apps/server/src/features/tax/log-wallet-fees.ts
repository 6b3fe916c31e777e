import { getDateParts, getLagosDate, getPeriodRange } from '@invoicing/domain/dates';
import type { Dependencies } from '../../dependencies.ts';
import { createExpense } from '../expenses/create-expense.ts';
import { lockWallet } from '../wallet/queries.ts';
import { getWalletFees } from './queries.ts';

export async function logWalletFees(
  { database, clock }: Dependencies,
  profileId: string,
  year: number,
  expenseId: string,
): Promise<void> {
  const range = getPeriodRange({ year });
  const today = getLagosDate(clock.now());
  await database.transaction().execute(async (transaction) => {
    // The lock keeps concurrent requests from logging the same fees twice.
    await lockWallet(transaction, { profileId });
    const { unloggedWalletFeesKobo } = await getWalletFees(transaction, profileId, range);
    if (unloggedWalletFeesKobo > 0) {
      await createExpense(transaction, profileId, {
        id: expenseId,
        amountMinor: unloggedWalletFeesKobo,
        currency: 'NGN',
        date: getDateParts(today).year === year ? today : range.toDate,
        category: 'other',
        note: `Wallet fees ${year}`,
        isWalletFee: true,
      });
    }
  });
}
