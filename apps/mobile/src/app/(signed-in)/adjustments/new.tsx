import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewAdjustmentScreen } from '../../../features/adjustments/new-adjustment-screen';

export default function NewAdjustmentRoute(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <NewAdjustmentScreen invoiceId={invoiceId} />;
}
