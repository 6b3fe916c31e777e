import { monthSchema } from '@invoicing/contract/fields';
import { taxRecordGroupSchema } from '@invoicing/contract/tax';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaxRecordsScreen } from '../../../../features/tax/tax-records-screen';

export default function TaxRecordsRoute(): ReactElement {
  const { year, group, month } = useLocalSearchParams();
  return (
    <TaxRecordsScreen
      year={Number(year)}
      group={taxRecordGroupSchema.catch('income').parse(group)}
      month={monthSchema.safeParse(month).data}
    />
  );
}
