import { ApiError } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockExpense, updateExpenseRow } from './queries.ts';

export async function keepExpense({ database }: Dependencies, profileId: string, expenseId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const expense = await lockExpense(transaction, profileId, expenseId);
    if (expense.status !== 'needs_review') {
      throw new ApiError('expense_not_in_review', `expenseId ${expenseId} has status "${expense.status}"`);
    }
    await updateExpenseRow(transaction, expense, { status: 'paid', source: 'external', walletTransactionId: null });
    await publishEvent(transaction, profileId, { type: 'expense.updated' });
  });
}
