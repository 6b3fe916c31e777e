import Fastify from 'fastify';
import { registerAccountRoutes } from './account-routes.ts';
import { registerFaults } from './faults.ts';
import { createRecords } from './records.ts';
import { sendRefusal } from './responses.ts';
import { SECRET_KEY } from './signature.ts';
import { registerTransferRoutes } from './transfer-routes.ts';

/**
 * Starts an HTTP server with the part of Paystack's API that the adapter uses. It delivers no webhook itself:
 * the caller takes them from `events`, and so controls their order, repetition and loss.
 */
export async function startPaystackSimulator(clock = { now: () => new Date() }) {
  const events = [];
  const records = createRecords({ clock, emitEvent: (event) => events.push(event) });
  let chooseFault = () => null;

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${SECRET_KEY}`) {
      await sendRefusal(reply, 401, 'Invalid key');
    }
  });
  registerFaults(server, (route) => chooseFault(route));
  registerAccountRoutes(server, records);
  registerTransferRoutes(server, records);

  return {
    ...records,
    events,
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    setFaultChooser(faultChooser) {
      chooseFault = faultChooser;
    },
    close: () => server.close(),
  };
}
