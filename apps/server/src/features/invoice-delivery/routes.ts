import { invoiceEndpoints } from '@invoicing/contract/invoices';

import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getInvoice } from '../invoices/get-invoice.ts';
import { sendInvoice } from './send-invoice.ts';

export function registerInvoiceDeliveryRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...invoiceEndpoints.sendInvoice,
    handler: async ({ session: { profileId }, params, body }) => {
      await sendInvoice(dependencies, profileId, params.id, body.channel);
      return getInvoice(dependencies, profileId, params.id);
    },
  });
}
