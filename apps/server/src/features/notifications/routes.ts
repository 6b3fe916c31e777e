import { notificationEndpoints } from '@invoicing/contract/notifications';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { upsertPushToken } from './queries.ts';

export function registerNotificationRoutes(server: Server, { database }: Dependencies): void {
  server.route({
    ...notificationEndpoints.registerPushToken,
    handler: async ({ session, body }, reply) => {
      await upsertPushToken(database, session, body.pushToken);
      return reply.code(204).send();
    },
  });
}
