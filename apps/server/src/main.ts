import fs from 'node:fs/promises';

import { createServer } from './create-server.ts';
import { migrateDatabase } from './database/migrate.ts';
import { environmentSchema, readEnvironmentOrExit } from './environment.ts';
import { createProductionDependencies } from './production-dependencies.ts';
import { closeDependencies, waitForShutdownSignal } from './shutdown.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const environment = readEnvironmentOrExit(environmentSchema);
await fs.mkdir(environment.MEDIA_DIRECTORY, { recursive: true });
await fs.access(environment.MEDIA_DIRECTORY, fs.constants.W_OK);

const dependencies = await createProductionDependencies(environment);
const { database, logger } = dependencies;
logger.info({ appliedMigrations: await migrateDatabase(database) }, 'The database schema is current');

const server = await createServer(dependencies);
const shutdownSignal = waitForShutdownSignal();
await server.listen({ host: environment.HOST, port: environment.PORT });

logger.info({ signal: await shutdownSignal }, 'The server is shutting down');
setTimeout(() => {
  logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'The shutdown timed out with requests or jobs still running');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
await server.close();
await closeDependencies(dependencies);
