import { exportEndpoints } from '@invoicing/contract/exports';
import type { Dependencies } from '../../dependencies.ts';
import { sendFile } from '../../http/send-file.ts';
import type { Server } from '../../http/server.ts';
import { exportYear } from './export-year.ts';

export function registerExportRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...exportEndpoints.exportYear,
    handler: async ({ session, params: { year } }, reply) =>
      sendFile(
        reply,
        `Records ${year}.zip`,
        'application/zip',
        await exportYear(dependencies, session.profileId, year),
      ),
  });
}
