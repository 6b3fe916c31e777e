import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { BankEvent, PartnerCredit } from '../../src/ports/banking-partner.ts';
import { generateToken } from '../../src/secrets.ts';

const SIGNATURE_HEADER = 'x-bank-signature';
/** Random for each process, because the dev server's webhook route is reachable from the LAN. */
export const WEBHOOK_SECRET = generateToken();

export const finalStatusSchema = z.enum(['success', 'failed', 'reversed']);
export type FinalStatus = z.infer<typeof finalStatusSchema>;

const creditEventSchema = z.object({
  event: z.literal('transfer.credit'),
  account_number: z.string(),
  amount_kobo: z.int().positive(),
  fee_kobo: z.int().nonnegative().optional(),
  provider_ref: z.string(),
  reference: z.string().nullish(),
  sender_name: z.string().nullish(),
  sender_bank: z.string().nullish(),
  sender_account: z.string().nullish(),
  received_at: z.iso.datetime().nullish(),
});
export type CreditEvent = z.infer<typeof creditEventSchema>;

const eventSchema = z.discriminatedUnion('event', [
  creditEventSchema,
  z.object({ event: z.literal('transfer.settled'), reference: z.string(), status: finalStatusSchema }),
  z.object({ event: z.literal('account.decided'), customer_id: z.string(), rejection_reason: z.string().nullable() }),
]);
export type FakeBankEvent = z.infer<typeof eventSchema>;

export function buildSignatureHeaders(rawBody: string | Buffer, secret = WEBHOOK_SECRET): Record<string, string> {
  return { [SIGNATURE_HEADER]: createHmac('sha256', secret).update(rawBody).digest('hex') };
}

export function parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): BankEvent | null {
  if (headers[SIGNATURE_HEADER] !== buildSignatureHeaders(rawBody)[SIGNATURE_HEADER]) {
    return null;
  }
  const { data: event } = eventSchema.safeParse(JSON.parse(rawBody.toString()));
  switch (event?.event) {
    case 'transfer.credit':
      return { type: 'credit', credit: convertCreditEvent(event) };
    case 'transfer.settled':
      return { type: 'transfer', reference: event.reference, status: event.status };
    case 'account.decided':
      return { type: 'account', customerId: event.customer_id, rejectionReason: event.rejection_reason };
    case undefined:
      return { type: 'ignored' };
  }
}

export function convertCreditEvent(event: CreditEvent): PartnerCredit {
  return {
    providerRef: event.provider_ref,
    customerId: null,
    accountNumber: event.account_number,
    amountKobo: event.amount_kobo,
    feeKobo: event.fee_kobo ?? 0,
    narration: event.reference ?? null,
    senderName: event.sender_name ?? null,
    senderBank: event.sender_bank ?? null,
    senderAccount: event.sender_account ?? null,
    receivedAt: event.received_at ? new Date(event.received_at) : null,
  };
}
