import { taxEndpoints } from '@invoicing/contract/tax';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getTaxReport } from './get-tax-report.ts';
import { listTaxRecords } from './list-tax-records.ts';
import { logWalletFees } from './log-wallet-fees.ts';
import { upsertTaxInputs } from './queries.ts';

export function registerTaxRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...taxEndpoints.getTaxReport,
    handler: ({ session, params }) => getTaxReport(database, session.profileId, params.year),
  });

  server.route({
    ...taxEndpoints.updateTaxInputs,
    handler: async ({ session: { profileId }, params, body }) => {
      await upsertTaxInputs(database, profileId, params.year, body);
      await publishEvent(database, profileId, { type: 'tax.updated' });
      return getTaxReport(database, profileId, params.year);
    },
  });

  server.route({
    ...taxEndpoints.listTaxRecords,
    handler: ({ session, params, query }) => listTaxRecords(database, session.profileId, params.year, query),
  });

  server.route({
    ...taxEndpoints.logWalletFees,
    handler: async ({ session: { profileId }, params, body }) => {
      await logWalletFees(dependencies, profileId, params.year, body.id);
      return getTaxReport(database, profileId, params.year);
    },
  });
}
