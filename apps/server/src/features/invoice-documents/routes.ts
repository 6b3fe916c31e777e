import { NO_AUTHENTICATION } from '@invoicing/contract/endpoint';
import { createTextSchema } from '@invoicing/contract/fields';
import { invoiceEndpoints } from '@invoicing/contract/invoices';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { sendFile } from '../../http/send-file.ts';
import type { Server } from '../../http/server.ts';
import { findPublicDocument, getInvoiceDocument, type InvoiceDocument } from './get-invoice-document.ts';
import { renderInvoicePage, renderNotFoundPage } from './public-page/render-invoice-page.ts';
import { PAGE_HEADERS } from './public-page/render-layout.ts';
import { renderInvoicePdf } from './render-invoice-pdf.ts';

const publicRouteSchema = { security: NO_AUTHENTICATION, params: z.object({ publicToken: createTextSchema(100) }) };

async function sendPdf(reply: FastifyReply, invoice: InvoiceDocument): Promise<FastifyReply> {
  return sendFile(reply, `Invoice ${invoice.number}.pdf`, 'application/pdf', await renderInvoicePdf(invoice));
}

async function sendNotFoundPage(reply: FastifyReply): Promise<FastifyReply> {
  return reply
    .code(404)
    .headers(PAGE_HEADERS)
    .send(await renderNotFoundPage());
}

export function registerInvoiceDocumentRoutes(server: Server, dependencies: Dependencies): void {
  server.route({
    ...invoiceEndpoints.getInvoicePdf,
    handler: async ({ session, params }, reply) =>
      sendPdf(reply, await getInvoiceDocument(dependencies, session.profileId, params.id)),
  });

  server.get('/public/invoice/:publicToken', {
    schema: { ...publicRouteSchema, summary: "Get an invoice's public page" },
    handler: async ({ params }, reply) => {
      const invoice = await findPublicDocument(dependencies, params.publicToken);
      return invoice ? reply.headers(PAGE_HEADERS).send(await renderInvoicePage(invoice)) : sendNotFoundPage(reply);
    },
  });

  server.get('/public/invoice/:publicToken/pdf', {
    schema: { ...publicRouteSchema, summary: "Get the PDF of an invoice's public page" },
    handler: async ({ params }, reply) => {
      const invoice = await findPublicDocument(dependencies, params.publicToken);
      return invoice ? sendPdf(reply, invoice) : sendNotFoundPage(reply);
    },
  });
}
