import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClientDetailScreen } from '../../../../features/clients/client-detail-screen';
import { ExpenseSection } from '../../../../features/expenses/expense-section';
import { ClientIncomes } from '../../../../features/incomes/client-incomes';
import { InvoiceSection } from '../../../../features/invoices/invoice-section';
import { ClientPayments } from '../../../../features/payments/client-payments';
import { ClientProjects } from '../../../../features/projects/client-projects';

export default function ClientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ClientDetailScreen clientId={id}>
      <ClientProjects clientId={id} />
      <InvoiceSection clientId={id} />
      <ClientPayments clientId={id} />
      <ClientIncomes clientId={id} />
      <ExpenseSection clientId={id} />
    </ClientDetailScreen>
  );
}
