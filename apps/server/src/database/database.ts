import { CamelCasePlugin, Kysely, type Transaction as KyselyTransaction, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { prepareStatements } from './prepare-statements.ts';
import type { DB } from './schema.generated.ts';

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;

/** Required by a query that takes a lock, or that is correct only together with other writes. */
export type Transaction = KyselyTransaction<DB>;

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`bigint value ${text} is not a safe integer`);
  }
  return value;
}

// Rows have the API's representation: numbers, "YYYY-MM-DD" dates and ISO 8601 UTC timestamps.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: typeParsers,
    connectionTimeoutMillis: 10_000,
    // Bounds the prepared statements that a connection accumulates.
    maxLifetimeSeconds: 1800,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'A database connection failed');
  };
  // An "error" event without a listener terminates the process. The pool listens only on its idle connections.
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: prepareStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

export function isForeignKeyViolation(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
