import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseSection } from '../../../../features/expenses/expense-section';
import { VendorDetailScreen } from '../../../../features/vendors/vendor-detail-screen';

export default function VendorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VendorDetailScreen vendorId={id}>
      <ExpenseSection vendorId={id} />
    </VendorDetailScreen>
  );
}
