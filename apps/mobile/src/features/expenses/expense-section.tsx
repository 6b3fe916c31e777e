import type { ReactElement } from 'react';
import { ListSection } from '../../components/list-section';
import { ExpenseRow } from './expense-row';
import { type ExpenseFilter, useExpenses } from './queries';

export function ExpenseSection(filter: ExpenseFilter): ReactElement {
  const expensesQuery = useExpenses(filter);
  return (
    <ListSection
      title="Expenses"
      query={expensesQuery}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      emptyMessage="No expenses yet."
    />
  );
}
