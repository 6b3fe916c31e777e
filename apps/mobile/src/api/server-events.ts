import { EVENTS_URL, serverEventSchema, UNAUTHENTICATED_CLOSE_CODE } from '@invoicing/contract/events';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Dependencies } from '../dependencies';
import { parseJson } from '../parse-json';
import { createBackoffTimer } from './backoff-timer';
import { invalidateQueries, markQueriesStale } from './invalidation';

interface SubscriptionOptions {
  token: string;
  queryClient: QueryClient;
  onUnauthenticated: () => void;
}

/** Keeps `queryClient` current while the app is online and in the foreground. Returns the unsubscribe function. */
export function subscribeToServerEvents(
  { apiUrl, openWebSocket }: Dependencies,
  { token, queryClient, onUnauthenticated }: SubscriptionOptions,
): () => void {
  const reconnectTimer = createBackoffTimer(openConnection);
  let socket: WebSocket | null = null;

  function handleMessage(message: MessageEvent): void {
    const event = serverEventSchema.safeParse(parseJson(String(message.data))).data;
    if (event?.type === 'connection.ready') {
      reconnectTimer.resetBackoff();
      // Changes from before this moment were not delivered.
      void invalidateQueries(queryClient);
    } else {
      // An event of a newer server fails to parse, and so invalidates everything.
      void invalidateQueries(queryClient, event?.type);
    }
  }

  function handleClose({ code }: CloseEvent): void {
    closeConnection();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      onUnauthenticated();
    } else {
      reconnectTimer.scheduleRetry();
    }
  }

  function openConnection(): void {
    socket = openWebSocket(apiUrl.replace(/^http/, 'ws') + EVENTS_URL);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function closeConnection(): void {
    if (socket !== null) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
      markQueriesStale(queryClient);
    }
  }

  function updateConnection(): void {
    reconnectTimer.resetBackoff();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) {
      closeConnection();
    } else if (socket === null) {
      openConnection();
    }
  }

  const unsubscribeFromOnline = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    reconnectTimer.resetBackoff();
    closeConnection();
  };
}
