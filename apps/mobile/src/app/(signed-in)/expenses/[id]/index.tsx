import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseDetailScreen } from '../../../../features/expenses/expense-detail-screen';

export default function ExpenseDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExpenseDetailScreen expenseId={id} />;
}
