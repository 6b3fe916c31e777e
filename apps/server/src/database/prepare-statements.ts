import { hash } from 'node:crypto';
import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import pg from 'pg';

/** A bulk insert has a different text for each row count. */
const MAX_PARAMETER_COUNT = 50;
/** "cached plan must not change result type", after a migration has added a column. */
const STALE_STATEMENT_CODE = '0A000';

/** The best plan for a page depends on how many rows the profile has, so a statement that ends in a limit is planned anew. */
function shouldPrepare(text: string, parameterCount: number): boolean {
  return parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT && !/ limit \$\d+$/.test(text);
}

/** Makes Kysely use named statements, which PostgreSQL parses once for each connection. Kysely has no such option. */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  let schemaVersion = 0;

  function wrapConnection(connection: pg.PoolClient): PostgresPoolClient {
    function runQuery<Row>(text: string, parameters: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
    function runQuery<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
    function runQuery(text: string | PostgresCursor<unknown>, parameters: readonly unknown[] = []): unknown {
      if (typeof text !== 'string') {
        throw new TypeError('Cursors are not supported');
      }
      const name = shouldPrepare(text, parameters.length) ? `${schemaVersion}:${hash('sha1', text)}` : undefined;
      return connection.query({ name, text, values: [...parameters] }).catch((error: unknown) => {
        if (error instanceof pg.DatabaseError && error.code === STALE_STATEMENT_CODE) {
          schemaVersion += 1;
        }
        throw error;
      });
    }
    return {
      query: runQuery,
      release: (shouldDestroy) => {
        connection.release(shouldDestroy);
      },
    };
  }

  return { options: pool.options, connect: async () => wrapConnection(await pool.connect()), end: () => pool.end() };
}
