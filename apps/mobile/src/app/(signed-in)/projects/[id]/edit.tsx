import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RenameProjectScreen } from '../../../../features/projects/rename-project-screen';

export default function RenameProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RenameProjectScreen projectId={id} />;
}
