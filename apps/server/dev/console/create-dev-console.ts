import { readFile } from 'node:fs/promises';

import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { FakeBankingPartner } from '../fake-bank/fake-banking-partner.ts';
import type { SmtpInbox } from '../smtp-inbox.ts';
import { registerBankRoutes } from './bank-routes.ts';
import { registerEmailRoutes } from './email-routes.ts';
import { renderPage } from './render-page.ts';

/** The console has no authentication: listen on loopback only. */
export function createDevConsole(bank: FakeBankingPartner, inbox: SmtpInbox): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  server.setValidatorCompiler(validatorCompiler);

  server.get('/', async (_request, reply) => reply.type('text/html').send(String(await renderPage(bank, inbox))));
  server.get('/page.css', async (_request, reply) => reply.type('text/css').send(await readAsset('page.css')));
  server.get('/page.js', async (_request, reply) => reply.type('text/javascript').send(await readAsset('page.js')));
  registerEmailRoutes(server, inbox);
  registerBankRoutes(server, bank);
  return server;
}

function readAsset(filename: string): Promise<Buffer> {
  return readFile(new URL(filename, import.meta.url));
}
