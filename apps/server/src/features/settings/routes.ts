import { profileEndpoints } from '@invoicing/contract/profile';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getProfile } from '../profile/queries.ts';
import { deleteProfile } from './delete-profile.ts';
import { updateSettings } from './update-settings.ts';

export function registerSettingsRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...profileEndpoints.updateProfile,
    handler: async ({ session, body }) => {
      await updateSettings(dependencies, session, body);
      return getProfile(dependencies.database, session.profileId);
    },
  });

  server.route({
    ...profileEndpoints.deleteProfile,
    handler: async ({ session }, reply) => {
      await deleteProfile(dependencies, session);
      return reply.code(204).send();
    },
  });
}
