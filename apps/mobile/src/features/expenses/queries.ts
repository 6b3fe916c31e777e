import { type Expense, expenseEndpoints, type ExpenseListQuery } from '@invoicing/contract/expenses';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';
import type { PaginatedQuery } from '../../components/pagination';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { prependQueuedItems } from '../../offline/prepend-queued-items';
import { useQueuedEntries } from '../../session/use-outbox';

const { listExpenses, getExpense, updateExpense, keepExpense, deleteExpense } = expenseEndpoints;

export type ExpenseFilter = Omit<ExpenseListQuery, 'cursor' | 'limit'>;

export function useExpenses(query: ExpenseFilter): ApiList<typeof listExpenses> {
  return useApiList(listExpenses, { query });
}

/** Lists the expenses in the outbox before those on the server. */
export function useExpensesWithQueued(
  filter: Pick<ExpenseFilter, 'category' | 'source' | 'status'>,
): PaginatedQuery<Expense | OutboxEntry<'expense'>> {
  const expensesQuery = useExpenses(filter);
  const entries = useQueuedEntries('expense').filter(
    ({ body }) =>
      filter.status === undefined &&
      filter.source !== 'wallet_transfer' &&
      (filter.category ?? body.category) === body.category,
  );
  return { ...expensesQuery, data: prependQueuedItems(expensesQuery.data, entries) };
}

export function useExpense(expenseId: string): ApiQuery<typeof getExpense> {
  return useApiQuery(getExpense, { params: { id: expenseId } });
}

export function useUpdateExpense(): ApiMutation<typeof updateExpense> {
  return useApiMutation(updateExpense, { cacheAs: getExpense });
}

export function useKeepExpense(): ApiMutation<typeof keepExpense> {
  return useApiMutation(keepExpense, { cacheAs: getExpense });
}

export function useDeleteExpense(): ApiMutation<typeof deleteExpense> {
  return useApiMutation(deleteExpense);
}
