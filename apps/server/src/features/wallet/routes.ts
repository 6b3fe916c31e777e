import { walletEndpoints } from '@invoicing/contract/wallet';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getWallet } from './queries.ts';
import { listWalletTransactions } from './transaction-queries.ts';

export function registerWalletRoutes(server: Server, { database }: Dependencies): void {
  server.route({ ...walletEndpoints.getWallet, handler: ({ session }) => getWallet(database, session.profileId) });

  server.route({
    ...walletEndpoints.listTransactions,
    handler: ({ session, query }) => listWalletTransactions(database, session.profileId, query),
  });
}
