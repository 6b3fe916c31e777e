import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database.ts';

/** For entry points. Reports an unreachable database in one line. */
export async function exitUnlessReachable(database: Database): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no server answers';
    console.error(`Cannot connect to PostgreSQL (${reason}). Check DATABASE_URL.`);
    process.exit(1);
  }
}
