import { bankEndpoints } from '@invoicing/contract/banks';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { lookUpBankAccount } from './resolve-bank-account.ts';

export function registerBankRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...bankEndpoints.listBanks,
    handler: async () => ({ items: await dependencies.bankingPartner.listBanks(), nextCursor: null }),
  });

  server.route({
    ...bankEndpoints.resolveAccount,
    handler: ({ session, params }) => lookUpBankAccount(dependencies, session.profileId, params),
  });
}
