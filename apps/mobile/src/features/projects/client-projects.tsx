import type { ReactElement } from 'react';
import { ListSection } from '../../components/list-section';
import { useLinkTo } from '../../components/use-link-to';
import { ProjectRow } from './project-row';
import { useProjects } from './queries';

export function ClientProjects({ clientId }: { clientId: string }): ReactElement {
  const linkTo = useLinkTo();
  const projectsQuery = useProjects({ clientId });

  return (
    <ListSection
      title="Projects"
      action={{ label: 'New project', requiresNetwork: true, onPress: linkTo(`/projects/new?clientId=${clientId}`) }}
      query={projectsQuery}
      renderItem={(project) => <ProjectRow project={project} />}
      emptyMessage="No projects for this client yet."
    />
  );
}
