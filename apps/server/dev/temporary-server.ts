// Runs the dev server on a temporary database and free loopback ports, for tests in another process.
// It prints its addresses as one JSON line when it is ready, and removes its data on SIGTERM.

import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readEnvironmentOrExit } from '../src/environment.ts';
import { createLogger } from '../src/logger.ts';
import { waitForShutdownSignal } from '../src/shutdown.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { seedDemoAccount } from './demo/seed-demo-account.ts';
import { devEnvironmentSchema, exitIfDatabaseUnreachable } from './environment.ts';
import { WEBHOOK_SECRET } from './fake-bank/events.ts';
import { findFreePort } from './network-addresses.ts';
import { startDevServer } from './start-dev-server.ts';

const { DATABASE_URL } = readEnvironmentOrExit(devEnvironmentSchema);
const shutdownSignal = waitForShutdownSignal();
const databaseUrl = await createTemporaryDatabase(DATABASE_URL).catch(exitIfDatabaseUnreachable);
const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'invoicing-media-'));

try {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const devServer = await startDevServer({
    databaseUrl,
    publicBaseUrl: apiUrl,
    rateLimitPerMinute: 1_000_000,
    mediaDirectory,
    logger: createLogger('error', process.stderr),
    host: '127.0.0.1',
    port,
    consolePort: 0,
  });
  if (process.argv.includes('--demo')) {
    await seedDemoAccount(devServer.dependencies);
  }
  console.log(JSON.stringify({ apiUrl, consoleUrl: devServer.consoleUrl, databaseUrl, signingSecret: WEBHOOK_SECRET }));

  await shutdownSignal;
  await devServer.close();
} finally {
  await dropDatabase(databaseUrl);
  await fs.rm(mediaDirectory, { recursive: true });
}
