import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewPaymentScreen } from '../../../features/payments/new-payment-screen';

export default function NewPaymentRoute(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <NewPaymentScreen invoiceId={invoiceId} />;
}
