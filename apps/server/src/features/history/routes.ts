import { historyEndpoints } from '@invoicing/contract/history';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { listClientPayments } from './queries.ts';

export function registerHistoryRoutes(server: Server, { database }: Dependencies): void {
  server.route({
    ...historyEndpoints.listClientPayments,
    handler: ({ session, query }) => listClientPayments(database, session.profileId, query),
  });
}
