import type { Client } from '@invoicing/contract/clients';
import type { ProjectListQuery } from '@invoicing/contract/projects';
import { useState, type ReactElement } from 'react';
import { EmptyState, NoMatches } from '../../components/empty-state';
import { FilterChips } from '../../components/filter-chips';
import { FloatingButton } from '../../components/floating-button';
import type { Option } from '../../components/option';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { SearchField } from '../../components/search-field';
import { useLinkTo } from '../../components/use-link-to';
import { ClientFilter } from '../clients/client-filter';
import { ProjectRow } from './project-row';
import { useProjects } from './queries';

const STATUS_OPTIONS: Option<ProjectListQuery['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'closed', label: 'Closed' },
];

export function ProjectListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const [client, setClient] = useState<Client | null>(null);
  const [status, setStatus] = useState<ProjectListQuery['status']>();
  const [search, setSearch] = useState('');
  const projectsQuery = useProjects({ clientId: client?.id, status, search });

  return (
    <Screen title="Projects">
      <PaginatedList
        query={projectsQuery}
        header={
          <>
            <SearchField placeholder="Search projects" onSearch={setSearch} />
            <FilterChips accessibilityLabel="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus}>
              <ClientFilter value={client} onChange={setClient} />
            </FilterChips>
          </>
        }
        renderItem={(project) => <ProjectRow project={project} subtitle={project.clientName} />}
        emptyState={<NoProjects isFiltered={client !== null || status !== undefined || search !== ''} />}
      />
      <FloatingButton accessibilityLabel="New project" onPress={linkTo('/projects/new')} />
    </Screen>
  );
}

function NoProjects({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const linkTo = useLinkTo();
  if (isFiltered) {
    return <NoMatches />;
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title="No projects yet"
      message="A project keeps one job's invoices and expenses together, so you see what it earned."
      action={{ label: 'Add your first project', onPress: linkTo('/projects/new') }}
    />
  );
}
