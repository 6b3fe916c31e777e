import { ApiError } from '../../api-error.ts';
import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteFilesJob, getExpenseDirectory } from '../files/delete-files.ts';
import { lockExpense } from './queries.ts';

export async function deleteExpense(
  { database, jobQueue }: Dependencies,
  profileId: string,
  expenseId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const expense = await lockExpense(transaction, profileId, expenseId);
    if (expense.status === 'pending') {
      throw new ApiError('transfer_pending', `The transfer of expenseId ${expenseId} is pending`);
    }
    await deleteOwnedRow(transaction, 'expenses', profileId, expenseId);
    await jobQueue.enqueueJob(transaction, deleteFilesJob, { storagePath: getExpenseDirectory(profileId, expenseId) });
    await publishEvent(transaction, profileId, { type: 'expense.updated' });
  });
}
