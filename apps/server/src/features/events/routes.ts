import { NO_AUTHENTICATION } from '@invoicing/contract/endpoint';
import { EVENTS_URL } from '@invoicing/contract/events';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { acceptSocket } from './accept-socket.ts';
import { startEventListener } from './event-listener.ts';
import { createSubscriptions } from './subscriptions.ts';

export async function registerEventRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  const subscriptions = createSubscriptions(dependencies);
  const stopEventListener = await startEventListener(dependencies.config.databaseUrl, dependencies.logger, {
    onEvents({ profileId, events }) {
      for (const event of events) {
        subscriptions.sendEvent(profileId, event);
      }
    },
    onConnect() {
      subscriptions.resetSockets();
    },
  });
  server.addHook('onClose', stopEventListener);

  server.get(
    EVENTS_URL,
    {
      websocket: true,
      schema: {
        summary: 'WebSocket of invalidation events; the first message is { token }',
        security: NO_AUTHENTICATION,
      },
    },
    (socket) => acceptSocket(dependencies, subscriptions, socket),
  );
}
