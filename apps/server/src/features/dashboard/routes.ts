import { dashboardEndpoints } from '@invoicing/contract/dashboard';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getDashboard } from './get-dashboard.ts';

export function registerDashboardRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...dashboardEndpoints.getDashboard,
    handler: ({ session }) => getDashboard(dependencies, session.profileId),
  });
}
