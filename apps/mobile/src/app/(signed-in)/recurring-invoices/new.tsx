import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewScheduleScreen } from '../../../features/recurring-invoices/new-schedule-screen';

export default function NewScheduleRoute(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId?: string }>();
  return <NewScheduleScreen invoiceId={invoiceId} />;
}
