import { authEndpoints } from '@invoicing/contract/auth';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createSession } from './create-session.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { revokeSession } from './revoke-session.ts';
import { listSessions } from './session-queries.ts';

export function registerAuthRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...authEndpoints.requestSignInCode,
    handler: async ({ body }, reply) => {
      await requestSignInCode(dependencies, body.email);
      return reply.code(204).send();
    },
  });

  server.route({ ...authEndpoints.createSession, handler: ({ body }) => createSession(dependencies, body) });

  server.route({
    ...authEndpoints.listSessions,
    handler: ({ session, query }) => listSessions(dependencies.database, session, query, dependencies.clock.now()),
  });

  server.route({
    ...authEndpoints.revokeSession,
    handler: async ({ session, params }, reply) => {
      await revokeSession(dependencies, session, params.id === 'current' ? session.id : params.id);
      return reply.code(204).send();
    },
  });
}
