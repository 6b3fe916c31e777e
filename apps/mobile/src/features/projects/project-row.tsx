import type { Project } from '@invoicing/contract/projects';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../components/badge';
import { ListRow } from '../../components/list-row';
import { useLinkTo } from '../../components/use-link-to';

export const PROJECT_BADGES: Record<Project['status'], BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function ProjectRow({ project, subtitle }: { project: Project; subtitle?: string }): ReactElement {
  const linkTo = useLinkTo();
  const badge = PROJECT_BADGES[project.status];
  return (
    <ListRow
      avatar={{ icon: 'briefcase-outline', tone: badge.tone }}
      title={project.name}
      subtitle={subtitle}
      badge={badge}
      onPress={linkTo(`/projects/${project.id}`)}
    />
  );
}
