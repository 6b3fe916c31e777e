import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CreditScreen } from '../../../../features/credits/credit-screen';

export default function CreditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CreditScreen creditId={id} />;
}
