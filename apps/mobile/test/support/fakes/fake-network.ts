interface RecordedRequest {
  method: string;
  path: string;
}

/** `drop-response` and `hang-response` let the server process the request first. A number is an HTTP status. */
export type NetworkFault = 'drop-request' | 'drop-response' | 'hang-request' | 'hang-response' | number;

function waitUntilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** The phone's connection to the real server. */
export function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  const sockets = new Set<WebSocket>();
  const requests: RecordedRequest[] = [];
  let isConnected = true;

  const network = {
    requests,
    /** Replace this function to inject faults. */
    selectFault: (() => null) as (request: RecordedRequest) => NetworkFault | null,

    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      if (!isConnected) {
        network.closeWebSockets();
      }
      listeners.forEach((listener) => listener(isConnected));
    },

    closeWebSockets() {
      sockets.forEach((socket) => socket.close());
      sockets.clear();
    },

    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },

    async fetch(url: string, init: RequestInit) {
      const request = { method: init.method ?? 'GET', path: new URL(url).pathname };
      requests.push(request);
      const fault = isConnected ? network.selectFault(request) : 'drop-request';
      if (fault === null) {
        return fetch(url, init);
      }
      if (typeof fault === 'number') {
        return new Response(null, { status: fault });
      }
      if (fault === 'drop-response' || fault === 'hang-response') {
        await (await fetch(url, { ...init, signal: null })).arrayBuffer();
      }
      if (fault === 'hang-request' || fault === 'hang-response') {
        await waitUntilAborted(init.signal);
      }
      throw new TypeError('Network request failed');
    },

    openWebSocket(url: string) {
      const socket = new WebSocket(url);
      sockets.add(socket);
      return socket;
    },
  };
  return network;
}
