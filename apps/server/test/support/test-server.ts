// Importing this module starts the real server for the test file, on its own database and with fakes passed in.
// Each test creates its own profile, and the fakes are reset after it.

import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createFakeBankingPartner } from '../../dev/fake-bank/fake-banking-partner.ts';
import { createFakePushSender } from '../../dev/fake-push-sender.ts';
import { createDiskFileStorage } from '../../src/adapters/disk-file-storage.ts';
import { createServer } from '../../src/create-server.ts';
import { createDatabase } from '../../src/database/database.ts';
import { startJobQueue } from '../../src/jobs/job-queue.ts';
import { createLogger } from '../../src/logger.ts';
import { closeDependencies } from '../../src/shutdown.ts';
import { createFakeClock } from './fake-clock.ts';
import { createFakeMailer } from './fake-mailer.ts';

/** The warnings and errors that the server has logged during the current test. */
export const logEntries = [];

const logger = createLogger('warn', { write: (line) => logEntries.push(JSON.parse(line)) });
const databaseUrl = await createTemporaryDatabase(inject('templateUrl'), inject('templateUrl'));

export const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'invoicing-media-'));
export const database = createDatabase(databaseUrl, logger);
export const clock = createFakeClock();
export const mailer = createFakeMailer();
export const pushSender = createFakePushSender();
export const bankingPartner = createFakeBankingPartner({
  clock,
  deliverWebhook: (payload, headers) => server.inject({ method: 'POST', url: '/bank/webhook', payload, headers }),
});
const defaultKycRequirements = bankingPartner.getKycRequirements();

export const dependencies = {
  config: {
    databaseUrl,
    publicBaseUrl: 'https://pay.example.com',
    hmacSecret: 'test-hmac-secret',
    rateLimitPerMinute: 1_000_000,
    trustProxy: false,
  },
  logger,
  database,
  // Tests call the scheduled jobs themselves, so that no result depends on the time of day.
  jobQueue: { ...(await startJobQueue(databaseUrl, logger)), scheduleJob: () => Promise.resolve() },
  bankingPartner,
  mailer,
  fileStorage: createDiskFileStorage(mediaDirectory),
  pushSender,
  clock,
};

const server = await createServer(dependencies);

export const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

afterEach(async ({ task }) => {
  await bankingPartner.waitForWebhooks();
  if (task.result?.state === 'fail' && logEntries.length > 0) {
    console.error('Server log:', JSON.stringify(logEntries, null, 2));
  }
  logEntries.length = 0;
  clock.setTime();
  mailer.setAvailable(true);
  bankingPartner.setAvailable(true);
  bankingPartner.setKycRequirements(defaultKycRequirements);
});

afterAll(async () => {
  await server.close();
  await closeDependencies(dependencies);
  await dropDatabase(databaseUrl);
  await fs.rm(mediaDirectory, { recursive: true });
});
