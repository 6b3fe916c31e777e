import type { ClientListQuery } from '@invoicing/contract/clients';
import { useState, type ReactElement } from 'react';
import { EmptyState, NoMatches } from '../../components/empty-state';
import { FilterChips } from '../../components/filter-chips';
import { FloatingButton } from '../../components/floating-button';
import { ListRow } from '../../components/list-row';
import type { Option } from '../../components/option';
import { OUTBOX_BADGES } from '../../components/outbox-status';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { SearchField } from '../../components/search-field';
import { useLinkTo } from '../../components/use-link-to';
import { useClients, type ListedClient } from './queries';

type ClientStatus = ClientListQuery['status'];

const STATUS_OPTIONS: Option<ClientStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

export function ClientListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const [status, setStatus] = useState<ClientStatus>('active');
  const [search, setSearch] = useState('');
  const clientsQuery = useClients({ status, search });

  return (
    <Screen title="Clients">
      <PaginatedList
        query={clientsQuery}
        header={
          <>
            <SearchField placeholder="Search clients" onSearch={setSearch} />
            <FilterChips accessibilityLabel="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        renderItem={(client) => <ClientRow client={client} />}
        emptyState={search === '' ? <NoClients status={status} /> : <NoMatches />}
      />
      <FloatingButton accessibilityLabel="New client" onPress={linkTo('/clients/new')} />
    </Screen>
  );
}

function ClientRow({ client }: { client: ListedClient }): ReactElement {
  const linkTo = useLinkTo();
  const { id, name, outboxStatus } = client;
  return (
    <ListRow
      avatar={{ name }}
      title={name}
      subtitle={client.email ?? client.phone}
      badge={outboxStatus && OUTBOX_BADGES[outboxStatus]}
      onPress={linkTo(outboxStatus ? `/clients/${id}/edit` : `/clients/${id}`)}
    />
  );
}

function NoClients({ status }: { status: ClientStatus }): ReactElement {
  const linkTo = useLinkTo();
  if (status === 'archived') {
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived clients"
        message="Archive a client you no longer work with. Their invoices and history stay."
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No clients yet"
      message="Save a client once, then invoice them in a few taps."
      action={{ label: 'Add your first client', onPress: linkTo('/clients/new') }}
    />
  );
}
