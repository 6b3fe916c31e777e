import cors from '@fastify/cors';
import type { Logger } from 'pino';

import { createDiskFileStorage } from '../src/adapters/disk-file-storage.ts';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { systemClock } from '../src/adapters/system-clock.ts';
import { createServer } from '../src/create-server.ts';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { Server } from '../src/http/server.ts';
import { startJobQueue } from '../src/jobs/job-queue.ts';
import { closeDependencies } from '../src/shutdown.ts';
import { createDevConsole } from './console/create-dev-console.ts';
import { createFakeBankingPartner, type FakeBankingPartner } from './fake-bank/fake-banking-partner.ts';
import { restoreRecords } from './fake-bank/restore-records.ts';
import { createFakePushSender } from './fake-push-sender.ts';
import { startSmtpInbox } from './smtp-inbox.ts';

/** Constant, so that transfer PINs survive a restart. */
const HMAC_SECRET = 'development-only-hmac-secret';

interface DevServerOptions {
  databaseUrl: string;
  publicBaseUrl: string;
  rateLimitPerMinute: number;
  mediaDirectory: string;
  logger: Logger;
  host: string;
  port: number;
  consolePort: number;
}

export interface DevDependencies extends Dependencies {
  bankingPartner: FakeBankingPartner;
}

interface DevServer {
  dependencies: DevDependencies;
  consoleUrl: string;
  close(): Promise<void>;
}

/** Migrates the database, and starts the real server with the fakes, the SMTP inbox and the dev console. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, publicBaseUrl, rateLimitPerMinute, logger } = options;
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const inbox = await startSmtpInbox();
  // A job left from the previous run can cause a webhook while the server is still being assembled.
  const listeningServer = Promise.withResolvers<Server>();
  const bankingPartner = createFakeBankingPartner({
    clock: systemClock,
    deliverWebhook: async (payload, headers) =>
      (await listeningServer.promise).inject({ method: 'POST', url: '/bank/webhook', payload, headers }),
  });
  await restoreRecords(bankingPartner, database);

  const dependencies: DevDependencies = {
    config: { databaseUrl, publicBaseUrl, rateLimitPerMinute, hmacSecret: HMAC_SECRET, trustProxy: false },
    logger,
    database,
    jobQueue: await startJobQueue(databaseUrl, logger),
    bankingPartner,
    mailer: createSmtpMailer({ smtpUrl: inbox.url, fromAddress: 'no-reply@example.com' }),
    fileStorage: createDiskFileStorage(options.mediaDirectory),
    pushSender: createFakePushSender(),
    clock: systemClock,
  };
  const server = await createServer(dependencies);
  // The browser preview calls the API from another origin.
  await server.register(cors, { methods: '*', exposedHeaders: '*', maxAge: 3600 });
  await server.listen({ host: options.host, port: options.port });
  listeningServer.resolve(server);

  const devConsole = createDevConsole(bankingPartner, inbox);
  return {
    dependencies,
    consoleUrl: await devConsole.listen({ host: '127.0.0.1', port: options.consolePort }),
    async close() {
      await devConsole.close();
      await server.close();
      await closeDependencies(dependencies);
      await inbox.close();
    },
  };
}
