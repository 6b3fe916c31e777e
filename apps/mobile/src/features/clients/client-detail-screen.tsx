import type { ReactElement, ReactNode } from 'react';
import { HistoryTotals } from '../../components/history-totals';
import { QueryBoundary } from '../../components/query-boundary';
import { DetailScreen } from '../../components/screen/detail-screen';
import { Sections } from '../../components/screen/sections';
import { Summary } from '../../components/summary';
import { ClientContact } from './client-contact';
import { useClient } from './queries';
import { useClientMenu } from './use-client-menu';

interface ClientDetailScreenProps {
  clientId: string;
  /** The sections of features that import this one. The route passes them in, which keeps imports acyclic. */
  children: ReactNode;
}

export function ClientDetailScreen({ clientId, children }: ClientDetailScreenProps): ReactElement {
  const clientQuery = useClient(clientId);
  const menu = useClientMenu(clientId, clientQuery.data?.isArchived ?? false);
  const isLoaded = clientQuery.data !== undefined;

  return (
    <DetailScreen title="Client" menuActions={isLoaded ? menu.actions : []} error={menu.error}>
      <QueryBoundary query={clientQuery}>
        {(client) => (
          <>
            <Summary
              avatar={{ name: client.name }}
              title={client.name}
              badge={client.isArchived ? { label: 'Archived', tone: 'neutral' } : undefined}
            />
            <HistoryTotals {...client} />
            <ClientContact client={client} />
          </>
        )}
      </QueryBoundary>
      <Sections isVisible={isLoaded}>{children}</Sections>
    </DetailScreen>
  );
}
