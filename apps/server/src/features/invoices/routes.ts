import { invoiceEndpoints } from '@invoicing/contract/invoices';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createInvoice } from './create-invoice.ts';
import { deleteInvoice } from './delete-invoice.ts';
import { getInvoice } from './get-invoice.ts';
import { listInvoices } from './list-invoices.ts';
import { updateDraft } from './update-draft.ts';
import { voidInvoice } from './void-invoice.ts';

export function registerInvoiceRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...invoiceEndpoints.listInvoices,
    handler: ({ session, query }) => listInvoices(dependencies, session.profileId, query),
  });

  server.route({
    ...invoiceEndpoints.createInvoice,
    handler: async ({ session: { profileId }, body }) => {
      await createInvoice(dependencies, profileId, body);
      return getInvoice(dependencies, profileId, body.id);
    },
  });

  server.route({
    ...invoiceEndpoints.getInvoice,
    handler: ({ session, params }) => getInvoice(dependencies, session.profileId, params.id),
  });

  server.route({
    ...invoiceEndpoints.updateInvoice,
    handler: async ({ session: { profileId }, params, body }) => {
      await updateDraft(dependencies, profileId, params.id, body);
      return getInvoice(dependencies, profileId, params.id);
    },
  });

  server.route({
    ...invoiceEndpoints.voidInvoice,
    handler: async ({ session: { profileId }, params }) => {
      await voidInvoice(dependencies, profileId, params.id);
      return getInvoice(dependencies, profileId, params.id);
    },
  });

  server.route({
    ...invoiceEndpoints.deleteInvoice,
    handler: async ({ session, params }, reply) => {
      await deleteInvoice(dependencies, session.profileId, params.id);
      return reply.code(204).send();
    },
  });
}
