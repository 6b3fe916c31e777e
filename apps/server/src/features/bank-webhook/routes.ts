import { NO_AUTHENTICATION } from '@invoicing/contract/endpoint';
import { z } from 'zod';

import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { handleBankEvent } from './handle-bank-event.ts';

export async function registerBankWebhookRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  await server.register((scope, _options, done) => {
    // The signature covers the raw bytes, so this scope does not parse JSON.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, rawBody, onParsed) => {
      onParsed(null, rawBody);
    });

    scope.post<{ Body: Buffer | undefined }>('/bank/webhook', {
      config: { rateLimit: false },
      schema: {
        summary: "Receive a signed event in the banking partner's format",
        security: NO_AUTHENTICATION,
        response: { 200: z.object({}) },
      },
      handler: async ({ body, headers }) => {
        const event = body && dependencies.bankingPartner.parseWebhook(body, headers);
        if (!event) {
          throw new ApiError('invalid_signature', 'The signature does not match the request body');
        }
        await handleBankEvent(dependencies, event);
        return {};
      },
    });
    done();
  });
}
