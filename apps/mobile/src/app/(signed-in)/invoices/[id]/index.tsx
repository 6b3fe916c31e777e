import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InvoiceDetailScreen } from '../../../../features/invoice-detail/invoice-detail-screen';

export default function InvoiceDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvoiceDetailScreen invoiceId={id} />;
}
