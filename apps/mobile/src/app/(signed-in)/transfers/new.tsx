import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewTransferScreen } from '../../../features/transfer-form/new-transfer-screen';

export default function NewTransferRoute(): ReactElement {
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  return <NewTransferScreen vendorId={vendorId} />;
}
