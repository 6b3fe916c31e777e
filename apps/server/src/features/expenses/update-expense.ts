import type { ExpenseFields } from '@invoicing/contract/expenses';
import { ApiError } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getEditedNairaValue } from '../fx-rates/naira-value.ts';
import { lockExpense, updateExpenseRow } from './queries.ts';
import { resolveClientId } from './resolve-client-id.ts';

export async function updateExpense(
  { database }: Dependencies,
  profileId: string,
  expenseId: string,
  changes: Partial<ExpenseFields>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const expense = await lockExpense(transaction, profileId, expenseId);
    const { amountMinor = expense.amountMinor, currency = expense.currency, date = expense.date } = changes;
    const isUnchanged = amountMinor === expense.amountMinor && currency === expense.currency && date === expense.date;
    if (expense.source === 'wallet_transfer' && !isUnchanged) {
      throw new ApiError(
        'wallet_expense_immutable',
        `expenseId ${expenseId} has the amount, currency and date of its transfer`,
      );
    }

    // A new project brings its own client, and a new client unlinks the previous project.
    const { clientId = changes.projectId ? null : expense.clientId } = changes;
    const { projectId = clientId === expense.clientId ? expense.projectId : null } = changes;
    await updateExpenseRow(transaction, expense, {
      ...changes,
      ...(await getEditedNairaValue(transaction, expense, changes)),
      clientId: await resolveClientId(transaction, profileId, { clientId, projectId }),
      projectId,
    });
    await publishEvent(transaction, profileId, { type: 'expense.updated' });
  });
}
