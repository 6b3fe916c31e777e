import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditExpenseScreen } from '../../../../features/expenses/edit-expense-screen';

export default function EditExpenseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditExpenseScreen expenseId={id} />;
}
