import { once } from 'node:events';

import type { WebSocket } from '@fastify/websocket';
import { authenticationMessageSchema, UNAUTHENTICATED_CLOSE_CODE } from '@invoicing/contract/events';

import type { Dependencies } from '../../dependencies.ts';
import { authenticateToken } from '../auth/authenticate-token.ts';
import type { Subscriptions } from './subscriptions.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** A phone that loses its network does not close its socket. */
function terminateWhenUnresponsive(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => {
    clearInterval(timer);
  });
}

/** Returns undefined when the first message is late or malformed. */
async function receiveToken(socket: WebSocket): Promise<string | undefined> {
  try {
    const messageArguments: unknown[] = await once(socket, 'message', {
      signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS),
    });
    return authenticationMessageSchema.parse(JSON.parse(String(messageArguments[0]))).token;
  } catch {
    return undefined;
  }
}

export async function acceptSocket(
  dependencies: Dependencies,
  subscriptions: Subscriptions,
  socket: WebSocket,
): Promise<void> {
  terminateWhenUnresponsive(socket);
  const token = await receiveToken(socket);
  if (token === undefined) {
    socket.close(POLICY_VIOLATION_CLOSE_CODE);
    return;
  }
  const session = await authenticateToken(dependencies, token);
  if (session === undefined) {
    socket.close(UNAUTHENTICATED_CLOSE_CODE);
  } else if (socket.readyState === socket.OPEN) {
    subscriptions.addSocket(session, socket);
  }
}
