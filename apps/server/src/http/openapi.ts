import swagger from '@fastify/swagger';
import { NO_AUTHENTICATION } from '@invoicing/contract/endpoint';
import { errorResponseSchema } from '@invoicing/contract/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Server } from './server.ts';

export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Invoicing Wallet API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform(route) {
      const response = Object.assign({ default: errorResponseSchema }, route.schema.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  server.get('/openapi.json', { schema: { hide: true, security: NO_AUTHENTICATION } }, () => server.swagger());
}
