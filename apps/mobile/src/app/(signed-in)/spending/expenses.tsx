import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FilteredExpensesScreen } from '../../../features/expenses/filtered-expenses-screen';
import type { ExpenseFilter } from '../../../features/expenses/queries';

export default function FilteredExpensesRoute(): ReactElement {
  const { title, ...filter } = useLocalSearchParams<{ title: string } & ExpenseFilter>();
  return <FilteredExpensesScreen title={title} filter={filter} />;
}
