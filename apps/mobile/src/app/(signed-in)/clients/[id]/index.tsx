import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClientDetailScreen } from '../../../../features/clients/client-detail-screen';
import { ClientProjects } from '../../../../features/projects/client-projects';

export default function ClientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ClientDetailScreen clientId={id}>
      <ClientProjects clientId={id} />
    </ClientDetailScreen>
  );
}
