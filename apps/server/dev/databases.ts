import { randomBytes } from 'node:crypto';
import pg from 'pg';

export class DatabaseUnreachableError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the maintenance database of databaseUrl's server. */
async function queryServer(databaseUrl: string, statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const connection = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await connection.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no server answers';
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    return await connection.query(statement, values);
  } finally {
    await connection.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(databaseUrl, 'select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) {
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates a uniquely named database on serverUrl's server, empty or as a copy of templateUrl, and returns its URL. */
export async function createTemporaryDatabase(serverUrl: string, templateUrl?: string): Promise<string> {
  const databaseName = `invoicing_temporary_${randomBytes(8).toString('hex')}`;
  const templateName = templateUrl === undefined ? 'template0' : getDatabaseName(templateUrl);
  await queryServer(
    serverUrl,
    `create database ${databaseName} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return replaceDatabaseName(serverUrl, databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
