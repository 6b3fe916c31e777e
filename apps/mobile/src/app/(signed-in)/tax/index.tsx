import { yearSchema } from '@invoicing/contract/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaxScreen } from '../../../features/tax/tax-screen';

export default function TaxRoute(): ReactElement {
  return <TaxScreen initialYear={yearSchema.safeParse(useLocalSearchParams().year).data} />;
}
