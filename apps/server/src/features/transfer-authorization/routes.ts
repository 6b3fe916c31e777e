import { transferAuthorizationEndpoints } from '@invoicing/contract/transfer-authorization';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { authorizeSession, changeTransferPin, resetTransferPin } from './grant-authorization.ts';

export function registerTransferAuthorizationRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...transferAuthorizationEndpoints.authorizeSession,
    handler: async ({ session, body }, reply) => {
      await authorizeSession(dependencies, session, body.transferPin);
      return reply.code(204).send();
    },
  });

  server.route({
    ...transferAuthorizationEndpoints.changeTransferPin,
    handler: async ({ session, body }, reply) => {
      await changeTransferPin(dependencies, session, body);
      return reply.code(204).send();
    },
  });

  server.route({
    ...transferAuthorizationEndpoints.resetTransferPin,
    handler: async ({ session, body }, reply) => {
      await resetTransferPin(dependencies, session, body);
      return reply.code(204).send();
    },
  });
}
