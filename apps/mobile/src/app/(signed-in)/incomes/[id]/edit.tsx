import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditIncomeScreen } from '../../../../features/incomes/edit-income-screen';

export default function EditIncomeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditIncomeScreen incomeId={id} />;
}
