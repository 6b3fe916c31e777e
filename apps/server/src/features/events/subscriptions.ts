import type { WebSocket } from '@fastify/websocket';
import { type ServerEvent, UNAUTHENTICATED_CLOSE_CODE } from '@invoicing/contract/events';

import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../session.ts';
import { listActiveSessionIds } from '../auth/session-queries.ts';

/** This process's authenticated WebSockets, by profile. */
export interface Subscriptions {
  addSocket(session: Session, socket: WebSocket): void;
  sendEvent(profileId: string, event: ServerEvent): void;
  /** Tells every socket that it may have missed events, a revocation included. */
  resetSockets(): void;
}

export function createSubscriptions({ database, logger, clock }: Dependencies): Subscriptions {
  const sessionIdsByProfile = new Map<string, Map<WebSocket, string>>();

  async function closeRevokedSockets(profileId: string): Promise<void> {
    const subscriptions = [...(sessionIdsByProfile.get(profileId) ?? [])];
    try {
      const activeSessionIds = await listActiveSessionIds(database, profileId, clock.now());
      for (const [socket] of subscriptions.filter(([, sessionId]) => !activeSessionIds.includes(sessionId))) {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    } catch (error) {
      // Each app reconnects, which authenticates it again.
      logger.warn({ err: error, profileId }, 'The sessions of open WebSockets could not be checked');
      for (const [socket] of subscriptions) {
        socket.close();
      }
    }
  }

  function sendEvent(profileId: string, event: ServerEvent): void {
    const sessionIds = sessionIdsByProfile.get(profileId);
    if (sessionIds === undefined) {
      return;
    }
    for (const socket of sessionIds.keys()) {
      socket.send(JSON.stringify(event));
    }
    if (event.type === 'session.updated' || event.type === 'connection.ready') {
      void closeRevokedSockets(profileId);
    }
  }

  return {
    sendEvent,
    addSocket({ id, profileId }, socket) {
      const sessionIds = sessionIdsByProfile.get(profileId) ?? new Map<WebSocket, string>();
      sessionIdsByProfile.set(profileId, sessionIds.set(socket, id));
      socket.once('close', () => {
        sessionIds.delete(socket);
        if (sessionIds.size === 0) {
          sessionIdsByProfile.delete(profileId);
        }
      });
      socket.send(JSON.stringify({ type: 'connection.ready' } satisfies ServerEvent));
    },
    resetSockets() {
      for (const profileId of sessionIdsByProfile.keys()) {
        sendEvent(profileId, { type: 'connection.ready' });
      }
    },
  };
}
