import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import { createDatabase, type Database } from '../database/database.ts';
import { exitUnlessReachable } from '../database/exit-unless-reachable.ts';
import { DEFAULT_DATABASE_URL, environmentSchema, readEnvironmentOrExit } from '../environment.ts';
import { createLogger } from '../logger.ts';

/** Runs `command` on the database at DATABASE_URL. A refusal is printed without a stack trace, and exits with 1. */
export async function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readEnvironmentOrExit(
    z.object({ DATABASE_URL: environmentSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL) }),
  );
  const database = createDatabase(DATABASE_URL, createLogger('error'));
  try {
    await exitUnlessReachable(database);
    const { host, pathname } = new URL(DATABASE_URL);
    console.log(`Database: ${host}${pathname}`);
    await command(database);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const fieldLines = Object.entries(error.fields ?? {}).map(([path, message]) => `${path}: ${message}`);
    console.error(fieldLines.join('\n') || error.message);
    process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}
