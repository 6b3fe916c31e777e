import { readEnvironmentOrExit } from '../src/environment.ts';
import { createLogger } from '../src/logger.ts';
import { waitForShutdownSignal } from '../src/shutdown.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_EMAIL, DEMO_PIN } from './demo/demo-records.ts';
import { seedDemoAccount } from './demo/seed-demo-account.ts';
import { devEnvironmentSchema, exitIfDatabaseUnreachable } from './environment.ts';
import { findLanAddress } from './network-addresses.ts';
import { startDevServer } from './start-dev-server.ts';

const environment = readEnvironmentOrExit(devEnvironmentSchema);
const publicBaseUrl = environment.PUBLIC_BASE_URL ?? `http://${findLanAddress()}:${environment.PORT}`;

await createDatabaseIfMissing(environment.DATABASE_URL).catch(exitIfDatabaseUnreachable);
const devServer = await startDevServer({
  databaseUrl: environment.DATABASE_URL,
  publicBaseUrl,
  rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
  mediaDirectory: environment.MEDIA_DIRECTORY,
  logger: createLogger(environment.LOG_LEVEL),
  host: environment.HOST,
  port: environment.PORT,
  consolePort: environment.DEV_CONSOLE_PORT,
});

await seedDemoAccount(devServer.dependencies);

console.log(`
API          http://localhost:${environment.PORT} (from a phone: ${publicBaseUrl})
Dev console  ${devServer.consoleUrl} (sign-in codes, e-mails, the fake bank)
Demo account ${DEMO_EMAIL} (transfer PIN ${DEMO_PIN})
`);

await waitForShutdownSignal();
await devServer.close();
