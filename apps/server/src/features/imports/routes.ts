import { importEndpoints, type ImportRecordType, MAX_IMPORT_SIZE_BYTES } from '@invoicing/contract/imports';
import type { Dependencies } from '../../dependencies.ts';
import { readUpload } from '../../http/read-upload.ts';
import type { Server } from '../../http/server.ts';
import { importRecords } from './import-records.ts';
import { clientImporter, expenseImporter, type Importer, incomeImporter } from './importers.ts';

const IMPORTERS: Record<ImportRecordType, Importer<string, unknown>> = {
  clients: clientImporter,
  expenses: expenseImporter,
  incomes: incomeImporter,
};

export function registerImportRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...importEndpoints.importRecords,
    handler: async (request) => {
      const { session, params, query } = request;
      const { content } = await readUpload(request, MAX_IMPORT_SIZE_BYTES, 'import_too_large');
      return importRecords(dependencies, session.profileId, IMPORTERS[params.recordType], {
        content,
        dryRun: query.dryRun,
      });
    },
  });
}
