import { authEndpoints } from '@invoicing/contract/auth';
import { bankEndpoints } from '@invoicing/contract/banks';
import { clientEndpoints } from '@invoicing/contract/clients';
import type { ServerEvent } from '@invoicing/contract/events';
import { fxRateEndpoints } from '@invoicing/contract/fx-rates';
import { kycEndpoints } from '@invoicing/contract/kyc';
import { profileEndpoints } from '@invoicing/contract/profile';
import { projectEndpoints } from '@invoicing/contract/projects';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { keepFirstPages } from './keep-first-pages';

type EventType = ServerEvent['type'];

/** A stale list refetches its pages one after another. */
const MAX_REFETCHED_PAGE_COUNT = 10;

/**
 * The endpoints that only the listed events can change. Any other endpoint becomes stale on every event, so a missing
 * row costs a request but never shows an old figure.
 */
const EVENT_TYPES_BY_URL = new Map<unknown, EventType[]>([
  [authEndpoints.listSessions.url, ['session.updated', 'wallet.updated']],
  [bankEndpoints.listBanks.url, []],
  [bankEndpoints.resolveAccount.url, []],
  [clientEndpoints.listClients.url, ['client.updated']],
  [fxRateEndpoints.listRateTables.url, []],
  [kycEndpoints.getKycRequirements.url, []],
  [profileEndpoints.getProfile.url, ['profile.updated', 'wallet.updated', 'invoice.updated']],
  [projectEndpoints.listProjects.url, ['project.updated', 'client.updated']],
]);

function selectAffectedQueries(eventType?: EventType): QueryFilters {
  return {
    predicate({ queryKey: [url] }) {
      const eventTypes = EVENT_TYPES_BY_URL.get(url);
      if (eventTypes === undefined) {
        return true;
      }
      return eventType === undefined ? eventTypes.length > 0 : eventTypes.includes(eventType);
    },
  };
}

/** Invalidates what `eventType` can change, or what any event can change without one, and refetches what is shown. */
export async function invalidateQueries(queryClient: QueryClient, eventType?: EventType): Promise<void> {
  const filters = selectAffectedQueries(eventType);
  // TanStack Query does not restart a first load, whose response may predate the change and would count as fresh.
  await queryClient.cancelQueries(filters);
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const data = keepFirstPages(query.state.data, MAX_REFETCHED_PAGE_COUNT);
    if (data !== query.state.data) {
      query.setState({ data });
    }
  }
  await queryClient.invalidateQueries(filters);
}

/** Makes every changeable query refetch when it is next shown, or when the app is next online or in the foreground. */
export function markQueriesStale(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ ...selectAffectedQueries(), refetchType: 'none' });
}
