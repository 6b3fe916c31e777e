import { z } from 'zod';

export const EVENTS_URL = '/events';

/** The WebSocket close code for a missing, expired or revoked token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The first message that the app sends. */
export const authenticationMessageSchema = z.object({ token: z.string() });

export const serverEventSchema = z.discriminatedUnion('type', [
  // Sent once, when the subscription is live. Earlier changes were not delivered.
  z.object({ type: z.literal('connection.ready') }),
  z.object({ type: z.literal('invoice.updated'), invoiceId: z.string() }),
  z.object({
    type: z.enum([
      'wallet.updated',
      'client.updated',
      'project.updated',
      'vendor.updated',
      'expense.updated',
      'income.updated',
      'tax.updated',
      'recurring_invoice.updated',
      'profile.updated',
      'session.updated',
    ]),
  }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;
