import { paymentEndpoints } from '@invoicing/contract/payments';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getPayment } from './queries.ts';
import { recordExternalPayment } from './record-external-payment.ts';
import { reverseExternalPayment } from './reverse-external-payment.ts';

export function registerPaymentRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...paymentEndpoints.recordExternalPayment,
    handler: async ({ session: { profileId }, params, body }) => {
      await recordExternalPayment(dependencies, profileId, params.id, body);
      return getPayment(dependencies.database, profileId, body.id);
    },
  });

  server.route({
    ...paymentEndpoints.reverseExternalPayment,
    handler: async ({ session, params }, reply) => {
      await reverseExternalPayment(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
