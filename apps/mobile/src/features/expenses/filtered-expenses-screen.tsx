import type { ReactElement } from 'react';
import { NoMatches } from '../../components/empty-state';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { ExpenseRow } from './expense-row';
import { type ExpenseFilter, useExpenses } from './queries';

export function FilteredExpensesScreen({ title, filter }: { title: string; filter: ExpenseFilter }): ReactElement {
  const expensesQuery = useExpenses(filter);
  return (
    <Screen title={title}>
      <PaginatedList
        query={expensesQuery}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        emptyState={<NoMatches />}
      />
    </Screen>
  );
}
