import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from './dependencies.ts';
import { loadBundledRates } from './features/fx-rates/load-bundled-rates.ts';
import { registerAccessControl } from './http/access-control.ts';
import { handleError } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import type { Server } from './http/server.ts';
import { parseInput } from './http/validation.ts';
import { registerRoutes } from './register-routes.ts';
import { startJobs } from './start-jobs.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_WEBSOCKET_MESSAGE_BYTES = 1024;
// Compressing a list page takes less time than handing it to a worker thread.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;
// Long enough for the largest upload on a slow mobile network.
const REQUEST_TIMEOUT_MS = 300_000;

/** Starts the job workers, and returns a server that is not yet listening. The database must be migrated. */
export async function createServer(dependencies: Dependencies): Promise<Server> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance,
    trustProxy: dependencies.config.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({ value: parseInput(schema, input) }));
  // Parsing a response removes every column that its schema does not declare.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (data) => JSON.stringify(compiledSchema.parse(data));
  });
  server.setErrorHandler(handleError);

  // upgrade-insecure-requests would break the public page's links over plain HTTP on a LAN.
  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await server.register(multipart);
  await server.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await registerAccessControl(server, dependencies);
  await registerOpenApi(server);
  // Every response is private financial data, which no HTTP cache may keep.
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });

  await loadBundledRates(dependencies.database);
  await registerRoutes(server, dependencies);
  await startJobs(dependencies);
  return server;
}
