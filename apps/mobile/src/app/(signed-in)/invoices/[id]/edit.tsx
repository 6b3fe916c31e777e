import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditInvoiceScreen } from '../../../../features/invoices/editor/edit-invoice-screen';

export default function EditInvoiceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditInvoiceScreen invoiceId={id} />;
}
