import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaxInputsScreen } from '../../../../features/tax/tax-inputs-screen';

export default function TaxInputsRoute(): ReactElement {
  return <TaxInputsScreen year={Number(useLocalSearchParams().year)} />;
}
