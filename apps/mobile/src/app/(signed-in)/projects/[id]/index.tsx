import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExpenseSection } from '../../../../features/expenses/expense-section';
import { InvoiceSection } from '../../../../features/invoices/invoice-section';
import { ProjectDetailScreen } from '../../../../features/projects/project-detail-screen';

export default function ProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProjectDetailScreen projectId={id}>
      <InvoiceSection projectId={id} />
      <ExpenseSection projectId={id} />
    </ProjectDetailScreen>
  );
}
