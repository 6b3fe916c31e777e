import { recurringInvoiceEndpoints } from '@invoicing/contract/recurring-invoices';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createSchedule } from './create-schedule.ts';
import { getSchedule, listSchedules } from './queries.ts';
import { updateSchedule } from './update-schedule.ts';

export function registerRecurringInvoiceRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.route({
    ...recurringInvoiceEndpoints.listRecurringInvoices,
    handler: ({ session, query }) => listSchedules(database, session.profileId, query),
  });

  server.route({
    ...recurringInvoiceEndpoints.createRecurringInvoice,
    handler: async ({ session: { profileId }, body }) => {
      await createSchedule(dependencies, profileId, body);
      return getSchedule(database, profileId, body.id);
    },
  });

  server.route({
    ...recurringInvoiceEndpoints.getRecurringInvoice,
    handler: ({ session, params }) => getSchedule(database, session.profileId, params.id),
  });

  server.route({
    ...recurringInvoiceEndpoints.updateRecurringInvoice,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateSchedule(dependencies, profileId, params.id, body);
      return getSchedule(database, profileId, params.id);
    },
  });
}
