import type { ProjectDetail } from '@invoicing/contract/projects';
import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../components/card';
import { HistoryTotals } from '../../components/history-totals';
import { ListRow } from '../../components/list-row';
import { QueryBoundary } from '../../components/query-boundary';
import { DetailScreen } from '../../components/screen/detail-screen';
import { Sections } from '../../components/screen/sections';
import { Summary } from '../../components/summary';
import { useLinkTo } from '../../components/use-link-to';
import { PROJECT_BADGES } from './project-row';
import { useProject } from './queries';
import { useProjectMenu } from './use-project-menu';

interface ProjectDetailScreenProps {
  projectId: string;
  /** The sections of features that import this one. The route passes them in, which keeps imports acyclic. */
  children?: ReactNode;
}

export function ProjectDetailScreen({ projectId, children }: ProjectDetailScreenProps): ReactElement {
  const projectQuery = useProject(projectId);
  const menu = useProjectMenu(projectId, projectQuery.data?.status === 'closed');
  const isLoaded = projectQuery.data !== undefined;

  return (
    <DetailScreen title="Project" menuActions={isLoaded ? menu.actions : []} error={menu.error}>
      <QueryBoundary query={projectQuery}>{(project) => <ProjectOverview project={project} />}</QueryBoundary>
      <Sections isVisible={isLoaded}>{children}</Sections>
    </DetailScreen>
  );
}

function ProjectOverview({ project }: { project: ProjectDetail }): ReactElement {
  const linkTo = useLinkTo();
  return (
    <>
      <Summary avatar={{ icon: 'briefcase-outline' }} title={project.name} badge={PROJECT_BADGES[project.status]} />
      <HistoryTotals {...project} />
      <ListCard>
        <ListRow
          avatar={{ name: project.clientName }}
          title={project.clientName}
          subtitle="Client"
          onPress={linkTo(`/clients/${project.clientId}`)}
        />
      </ListCard>
    </>
  );
}
