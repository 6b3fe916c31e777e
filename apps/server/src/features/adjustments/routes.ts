import { adjustmentEndpoints } from '@invoicing/contract/adjustments';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createAdjustment } from './create-adjustment.ts';
import { updateAdjustment } from './queries.ts';
import { reverseAdjustment } from './reverse-adjustment.ts';

export function registerAdjustmentRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...adjustmentEndpoints.createAdjustment,
    handler: ({ session, params, body }) => createAdjustment(dependencies, session.profileId, params.id, body),
  });

  server.route({
    ...adjustmentEndpoints.updateAdjustment,
    handler: async ({ session: { profileId }, params, body }) => {
      const adjustment = await updateAdjustment(dependencies.database, profileId, params.id, body);
      await publishEvent(dependencies.database, profileId, {
        type: 'invoice.updated',
        invoiceId: adjustment.invoiceId,
      });
      return adjustment;
    },
  });

  server.route({
    ...adjustmentEndpoints.reverseAdjustment,
    handler: async ({ session, params }, reply) => {
      await reverseAdjustment(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
