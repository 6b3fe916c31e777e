import { invoiceEndpoints } from '@invoicing/contract/invoices';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { sendReminder } from './send-reminder.ts';

export function registerReminderRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...invoiceEndpoints.sendReminder,
    handler: async ({ session, params }, reply) => {
      await sendReminder(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
