import { vendorEndpoints } from '@invoicing/contract/vendors';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createVendor } from './create-vendor.ts';
import { deleteVendor, getVendor, listVendors } from './queries.ts';
import { updateVendor } from './update-vendor.ts';

export function registerVendorRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...vendorEndpoints.listVendors,
    handler: ({ session, query }) => listVendors(database, session.profileId, query),
  });

  server.route({
    ...vendorEndpoints.createVendor,
    handler: async ({ session, body }) => {
      await createVendor(dependencies, session, body);
      return getVendor(database, session.profileId, body.id);
    },
  });

  server.route({
    ...vendorEndpoints.getVendor,
    handler: ({ session, params }) => getVendor(database, session.profileId, params.id),
  });

  server.route({
    ...vendorEndpoints.updateVendor,
    handler: async ({ session, params, body }) => {
      await updateVendor(dependencies, session, params.id, body);
      return getVendor(database, session.profileId, params.id);
    },
  });

  server.route({
    ...vendorEndpoints.deleteVendor,
    handler: async ({ session: { profileId }, params }, reply) => {
      await deleteVendor(database, profileId, params.id);
      await publishEvent(database, profileId, { type: 'vendor.updated' });
      return reply.code(204).send();
    },
  });
}
