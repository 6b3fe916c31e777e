import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditClientScreen } from '../../../../features/clients/edit-client-screen';

export default function EditClientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditClientScreen clientId={id} />;
}
