import { kycEndpoints } from '@invoicing/contract/kyc';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getWallet } from '../wallet/queries.ts';
import { submitKyc } from './submit-kyc.ts';

export function registerKycRoutes(server: Server, dependencies: Dependencies): void {
  server.route({ ...kycEndpoints.getKycRequirements, handler: () => dependencies.bankingPartner.getKycRequirements() });

  server.route({
    ...kycEndpoints.submitKyc,
    handler: async ({ session, body }) => {
      await submitKyc(dependencies, session, body);
      return getWallet(dependencies.database, session.profileId);
    },
  });
}
