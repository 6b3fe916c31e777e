import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { database } from '../support/test-server.ts';

test('a statement works again after another process has added a column', async () => {
  await database.connection().execute(async (connection) => {
    const selectRows = () => sql`select * from example where id = ${1}`.execute(connection);
    await sql`create temporary table example as select 1 as id`.execute(connection);
    await selectRows();
    await sql`alter table example add column name text`.execute(connection);

    await selectRows().catch(() => undefined);

    expect((await selectRows()).rows).toEqual([{ id: 1, name: null }]);
  });
});
