import { once } from 'node:events';
import { sendRefusal } from './responses.ts';

/** Faults that strike before Paystack processes the request. */
const REQUEST_FAULTS = {
  timeout_before_processing: (request, reply) => reply.hijack(),
  // The route runs only after the caller has timed out.
  late_processing: (request) => waitForDisconnect(request),
  connection_reset: (request, reply) => reply.hijack().raw.destroy(),
  request_timeout: (request, reply) => sendRefusal(reply, 408, 'Request timed out'),
  rate_limit: (request, reply) => sendRefusal(reply.header('x-ratelimit-reset', '1'), 429, 'Rate limit exceeded'),
  internal_error: (request, reply) => sendRefusal(reply, 500, 'An error occurred'),
  gateway_error_page: (request, reply) => reply.code(502).type('text/html').send('<h1>Bad gateway</h1>'),
  gateway_not_found_page: (request, reply) => reply.code(404).type('text/html').send('<h1>Not found</h1>'),
};

/** Faults that strike after Paystack has processed the request. Each returns the payload to send. */
const RESPONSE_FAULTS = {
  timeout_after_processing: (request) => waitForDisconnect(request).then(() => ''),
  truncated_response: (request, payload) => payload.slice(0, 20),
};

export const FAULTS = [...Object.keys(REQUEST_FAULTS), ...Object.keys(RESPONSE_FAULTS)];

/** chooseFault receives a route such as "POST /transfer" and returns one of FAULTS, or null. */
export function registerFaults(server, chooseFault) {
  server.decorateRequest('fault', null);

  server.addHook('preHandler', async (request, reply) => {
    request.fault = chooseFault(`${request.method} ${request.routeOptions.url}`);
    await REQUEST_FAULTS[request.fault]?.(request, reply);
  });

  server.addHook(
    'onSend',
    async (request, reply, payload) => RESPONSE_FAULTS[request.fault]?.(request, payload) ?? payload,
  );
}

async function waitForDisconnect({ socket }) {
  if (!socket.destroyed) {
    await once(socket, 'close');
  }
}
