import { sql } from 'kysely';
import type { Database } from './database.ts';

/**
 * Runs `action` while no other process runs one with the same lockKey. Unlike a row lock, this needs no open
 * transaction, so `action` can call another service. It must use `connection`, not the pool.
 */
export function runExclusively(
  database: Database,
  lockKey: string,
  action: (connection: Database) => Promise<void>,
): Promise<void> {
  return database.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtextextended(${lockKey}, 0))`.execute(connection);
    try {
      await action(connection);
    } finally {
      await sql`select pg_advisory_unlock(hashtextextended(${lockKey}, 0))`.execute(connection);
    }
  });
}
