import { spendingEndpoints } from '@invoicing/contract/spending';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getSpending } from './queries.ts';

export function registerSpendingRoutes(server: Server, { database }: Dependencies): void {
  server.route({
    ...spendingEndpoints.getSpending,
    handler: ({ session, query }) => getSpending(database, session.profileId, query),
  });
}
