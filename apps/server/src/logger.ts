import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

const SECRET_KEYS = ['token', 'transferPin', 'identityNumber', 'authorization', 'password'];

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      // pg attaches the failing row to err.detail, and the connection with its credentials to err.client.
      redact: [...SECRET_KEYS.flatMap((key) => [key, `*.${key}`]), 'err.detail', 'err.client'],
      serializers: {
        // The route pattern replaces the URL, which can contain a public token or an account number.
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url, ip: request.ip }),
      },
    },
    destination,
  );
}
