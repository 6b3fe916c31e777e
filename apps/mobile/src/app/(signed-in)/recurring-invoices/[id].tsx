import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScheduleScreen } from '../../../features/recurring-invoices/schedule-screen';

export default function ScheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleScreen scheduleId={id} />;
}
