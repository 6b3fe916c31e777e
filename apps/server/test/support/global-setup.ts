import fs from 'node:fs';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { exitIfDatabaseUnreachable } from '../../dev/environment.ts';
import { createDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { DEFAULT_DATABASE_URL } from '../../src/environment.ts';
import { startJobQueue } from '../../src/jobs/job-queue.ts';
import { createLogger } from '../../src/logger.ts';

/** Creates the migrated database that each test file copies. */
export default async function createTemplateDatabase(project) {
  if (fs.existsSync('.env')) {
    process.loadEnvFile();
  }
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const templateUrl = await createTemporaryDatabase(serverUrl).catch(exitIfDatabaseUnreachable);
  const logger = createLogger('error');

  const database = createDatabase(templateUrl, logger);
  await migrateDatabase(database);
  await database.destroy();
  const jobQueue = await startJobQueue(templateUrl, logger);
  await jobQueue.stop();

  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
