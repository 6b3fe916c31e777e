import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewInvoiceScreen } from '../../../features/invoices/editor/new-invoice-screen';

export default function NewInvoiceRoute(): ReactElement {
  const { clientId, duplicateOf, correctionOf } = useLocalSearchParams<{
    clientId?: string;
    duplicateOf?: string;
    correctionOf?: string;
  }>();
  return <NewInvoiceScreen clientId={clientId} duplicateOf={duplicateOf} correctionOf={correctionOf} />;
}
