import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../api-error.ts';
import type { Dependencies } from '../dependencies.ts';
import { authenticateToken } from '../features/auth/authenticate-token.ts';
import type { Session } from '../session.ts';
import type { Server } from './server.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose endpoint does not declare NO_AUTHENTICATION. */
    session: Session;
  }
}

function requiresSession(request: FastifyRequest): boolean {
  return !request.is404 && request.routeOptions.schema?.security === undefined;
}

/** The rate limit runs between the two hooks, so that a request with an invalid token counts against its address. */
export async function registerAccessControl(server: Server, dependencies: Dependencies): Promise<void> {
  const sessions = new WeakMap<FastifyRequest, Session | undefined>();
  server.decorateRequest('session');

  server.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token !== undefined && requiresSession(request)) {
      sessions.set(request, await authenticateToken(dependencies, token));
    }
  });

  await server.register(rateLimit, {
    max: dependencies.config.rateLimitPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => sessions.get(request)?.id ?? request.ip,
  });

  server.addHook('preParsing', (request, _reply, _payload, done) => {
    const session = sessions.get(request);
    if (session !== undefined) {
      request.session = session;
    } else if (requiresSession(request)) {
      throw new ApiError('unauthenticated', 'The Authorization header has no valid session token');
    }
    done();
  });
}
