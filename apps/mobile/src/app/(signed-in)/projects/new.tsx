import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewProjectScreen } from '../../../features/projects/new-project-screen';

export default function NewProjectRoute(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <NewProjectScreen clientId={clientId} />;
}
