import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { InboxEmail, SmtpInbox } from '../smtp-inbox.ts';

const emailParamsSchema = z.object({ id: z.string() });
const attachmentParamsSchema = emailParamsSchema.extend({ index: z.coerce.number() });

export function registerEmailRoutes(server: FastifyInstance, inbox: SmtpInbox): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  function findEmail(id: string): InboxEmail | undefined {
    return inbox.listEmails().find((email) => email.id === id);
  }

  routes.get('/emails', { schema: { querystring: z.object({ to: z.string().optional() }) } }, ({ query }) => ({
    items: inbox.listEmails(query.to).map((email) => ({
      ...email,
      attachments: email.attachments.map(({ filename, contentType }) => ({ filename, contentType })),
    })),
  }));

  routes.get('/emails/:id', { schema: { params: emailParamsSchema } }, ({ params }, reply) => {
    const email = findEmail(params.id);
    if (!email) {
      return reply.code(404).send({ message: `The inbox has no e-mail with id ${params.id}` });
    }
    return reply.type('text/html; charset=utf-8').send(email.html);
  });

  routes.get('/emails/:id/attachments/:index', { schema: { params: attachmentParamsSchema } }, ({ params }, reply) => {
    const attachment = findEmail(params.id)?.attachments[params.index];
    if (!attachment) {
      return reply.code(404).send({ message: `E-mail ${params.id} has no attachment at index ${params.index}` });
    }
    return reply.type(attachment.contentType).send(attachment.content);
  });
}
