import fs from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';

import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for await (const fileName of fs.glob('*.sql', { cwd: MIGRATIONS_DIRECTORY })) {
    const statements = await fs.readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(transaction) {
        await sql`set local statement_timeout = 0; ${sql.raw(statements)}`.execute(transaction);
      },
    };
  }
  return migrations;
}

/** Returns the names of the applied migrations. Kysely's advisory lock serializes concurrent calls. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw new Error('The database migration failed and was rolled back', { cause: error });
  }
  return results.map((result) => result.migrationName);
}
