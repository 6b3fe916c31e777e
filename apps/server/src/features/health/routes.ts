import { NO_AUTHENTICATION } from '@invoicing/contract/endpoint';
import { sql } from 'kysely';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerHealthRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/health',
    { schema: { summary: 'Check the database connection', security: NO_AUTHENTICATION } },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    },
  );
}
