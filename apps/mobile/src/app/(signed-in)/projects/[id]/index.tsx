import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProjectDetailScreen } from '../../../../features/projects/project-detail-screen';

export default function ProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectDetailScreen projectId={id} />;
}
