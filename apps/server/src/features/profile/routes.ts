import { profileEndpoints } from '@invoicing/contract/profile';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getProfile } from './queries.ts';

export function registerProfileRoutes(server: Server, { database }: Dependencies): void {
  server.route({ ...profileEndpoints.getProfile, handler: ({ session }) => getProfile(database, session.profileId) });
}
