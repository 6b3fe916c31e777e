import { receiptEndpoints } from '@invoicing/contract/receipts';
import type { Dependencies } from '../../dependencies.ts';
import { sendFile } from '../../http/send-file.ts';
import type { Server } from '../../http/server.ts';
import { getReceipt } from './get-receipt.ts';
import { getReceiptPdf } from './get-receipt-pdf.ts';
import { requestReceiptEmail } from './request-receipt-email.ts';

export function registerReceiptRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...receiptEndpoints.sendReceipt,
    handler: async ({ session, body }, reply) => {
      await requestReceiptEmail(dependencies, session.profileId, body.paymentId);
      return reply.code(204).send();
    },
  });

  server.route({
    ...receiptEndpoints.getReceiptPdf,
    handler: async ({ session, params }, reply) => {
      const receipt = await getReceipt(dependencies, session.profileId, params.id);
      const { filename, content } = await getReceiptPdf(dependencies, receipt);
      return sendFile(reply, filename, 'application/pdf', content);
    },
  });
}
