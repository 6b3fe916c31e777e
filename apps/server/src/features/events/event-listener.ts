import pg from 'pg';
import type { Logger } from 'pino';

import { EVENT_CHANNEL, type PublishedEvents, publishedEventsSchema } from '../../database/publish-event.ts';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;

interface EventHandlers {
  onEvents: (published: PublishedEvents) => void;
  /** Events that were published before this call are lost. */
  onConnect: () => void;
}

/** Keeps one LISTEN connection open, and returns the function that closes it. */
export async function startEventListener(
  databaseUrl: string,
  logger: Logger,
  { onEvents, onConnect }: EventHandlers,
): Promise<() => Promise<void>> {
  let connection: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'The LISTEN connection failed');
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    connection = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'event-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    connection.on('error', logFailure);
    connection.once('end', scheduleReconnect);
    connection.on('notification', ({ payload = '' }) => {
      onEvents(publishedEventsSchema.parse(JSON.parse(payload)));
    });
    try {
      await connection.connect();
      await connection.query(`listen ${EVENT_CHANNEL}`);
      onConnect();
    } catch (error) {
      logFailure(error);
      await connection.end();
    }
  }

  await openConnection();
  return async () => {
    clearTimeout(reconnectTimer);
    connection.off('end', scheduleReconnect);
    await connection.end();
  };
}
