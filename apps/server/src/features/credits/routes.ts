import { creditEndpoints } from '@invoicing/contract/credits';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getWalletTransaction } from '../wallet/transaction-queries.ts';
import { replaceAllocations } from './replace-allocations.ts';

export function registerCreditRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...creditEndpoints.getTransaction,
    handler: ({ session, params }) => getWalletTransaction(dependencies.database, session.profileId, params.id),
  });

  server.route({
    ...creditEndpoints.replaceAllocations,
    handler: async ({ session: { profileId }, params, body }) => {
      await replaceAllocations(dependencies, profileId, params.id, body.allocations);
      return getWalletTransaction(dependencies.database, profileId, params.id);
    },
  });
}
