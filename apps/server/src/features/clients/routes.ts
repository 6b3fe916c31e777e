import { type ClientDetail, clientEndpoints } from '@invoicing/contract/clients';
import type { Database } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getHistory } from '../history/get-history.ts';
import { deleteClient, getClient, insertClients, listClients, updateClient } from './queries.ts';

async function getClientDetail(database: Database, profileId: string, clientId: string): Promise<ClientDetail> {
  const [client, history] = await Promise.all([
    getClient(database, profileId, clientId),
    getHistory(database, profileId, { clientId }),
  ]);
  return { ...client, ...history };
}

export function registerClientRoutes(server: Server, { database, clock }: Dependencies): void {
  server.route({
    ...clientEndpoints.listClients,
    handler: ({ session, query }) => listClients(database, session.profileId, query),
  });

  server.route({
    ...clientEndpoints.createClient,
    handler: async ({ session: { profileId }, body }) => {
      await insertClients(database, profileId, [body], clock.now());
      await publishEvent(database, profileId, { type: 'client.updated' });
      return getClient(database, profileId, body.id);
    },
  });

  server.route({
    ...clientEndpoints.getClient,
    handler: ({ session, params }) => getClientDetail(database, session.profileId, params.id),
  });

  server.route({
    ...clientEndpoints.updateClient,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateClient(database, profileId, params.id, body);
      await publishEvent(database, profileId, { type: 'client.updated' });
      return getClientDetail(database, profileId, params.id);
    },
  });

  server.route({
    ...clientEndpoints.deleteClient,
    handler: async ({ session: { profileId }, params }, reply) => {
      await deleteClient(database, profileId, params.id);
      await publishEvent(database, profileId, { type: 'client.updated' });
      return reply.code(204).send();
    },
  });
}
