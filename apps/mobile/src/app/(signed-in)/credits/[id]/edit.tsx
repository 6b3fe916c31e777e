import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AllocationsScreen } from '../../../../features/credits/allocations-screen';

export default function AllocationsRoute(): ReactElement {
  const { id, invoiceId } = useLocalSearchParams<{ id: string; invoiceId?: string }>();
  return <AllocationsScreen creditId={id} invoiceId={invoiceId} />;
}
