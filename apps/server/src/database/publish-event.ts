import { type ServerEvent, serverEventSchema } from '@invoicing/contract/events';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from './database.ts';

export const EVENT_CHANNEL = 'profile_events';

export const publishedEventsSchema = z.object({ profileId: z.string(), events: z.array(serverEventSchema) });

export type PublishedEvents = z.infer<typeof publishedEventsSchema>;

/** PostgreSQL delivers the events to every server process when the transaction commits. */
export async function publishEvent(database: Database, profileId: string, ...events: ServerEvent[]): Promise<void> {
  const payload = JSON.stringify({ profileId, events } satisfies PublishedEvents);
  await sql`select pg_notify(${EVENT_CHANNEL}, ${payload})`.execute(database);
}
