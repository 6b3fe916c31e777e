import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { finalStatusSchema } from '../fake-bank/events.ts';
import type { FakeBankingPartner } from '../fake-bank/fake-banking-partner.ts';
import type { WebhookResponse } from '../fake-bank/network.ts';

const paramsSchema = z.object({ id: z.string().toLowerCase() });
const transferEventSchema = z.object({ status: finalStatusSchema });
const kycEventSchema = z.object({ status: z.enum(['active', 'rejected']) });
const creditSchema = z.object({
  accountNumber: z.string().regex(/^\d{10}$/, 'must have 10 digits'),
  amountKobo: z.int().positive(),
  feeKobo: z.int().nonnegative().optional(),
  reference: z.string().optional(),
  senderName: z.string().optional(),
  providerRef: z.string().min(1).optional(),
  receivedAt: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional(),
});

export function registerBankRoutes(server: FastifyInstance, bank: FakeBankingPartner): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  routes.post('/bank/credits', { schema: { body: creditSchema } }, async ({ body }, reply) =>
    sendDeliveryResult(reply, await bank.sendCredit(body)),
  );

  routes.get('/bank/transfers/:id', { schema: { params: paramsSchema } }, ({ params }, reply) => {
    const transfer = bank.transfers.get(params.id);
    if (!transfer) {
      return sendNotFound(reply, `transfer with id ${params.id}`);
    }
    return reply.send({ status: transfer.status, payoutCount: transfer.payoutCount });
  });

  routes.post(
    '/bank/transfers/:id/events',
    { schema: { params: paramsSchema, body: transferEventSchema } },
    async ({ params, body }, reply) => {
      if (!bank.transfers.has(params.id)) {
        return sendNotFound(reply, `transfer with id ${params.id}`);
      }
      return sendDeliveryResult(reply, await bank.settleTransfer(params.id, body.status));
    },
  );

  routes.post(
    '/bank/kyc/:id/events',
    { schema: { params: paramsSchema, body: kycEventSchema } },
    async ({ params, body }, reply) => {
      if (![...bank.customers.values()].some(({ profileId }) => profileId === params.id)) {
        return sendNotFound(reply, `KYC request for profileId ${params.id}`);
      }
      return sendDeliveryResult(reply, await bank.decideKyc(params.id, body.status));
    },
  );
}

function sendDeliveryResult(reply: FastifyReply, { statusCode, ...result }: WebhookResponse): FastifyReply {
  if (statusCode !== 200) {
    return reply.code(502).send({ message: `POST /bank/webhook returned status ${statusCode}` });
  }
  return reply.send(result);
}

function sendNotFound(reply: FastifyReply, description: string): FastifyReply {
  return reply.code(404).send({ message: `The fake banking partner has no ${description}` });
}
