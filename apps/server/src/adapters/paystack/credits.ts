import type { Logger } from 'pino';
import { z } from 'zod';

import { PartnerUnavailableError, type PartnerCredit } from '../../ports/banking-partner.ts';
import type { ApiClient } from './api-client.ts';

const MAX_PAGE_COUNT = 10_000;

const creditFilterSchema = z.object({
  channel: z.literal('dedicated_nuban'),
  status: z.literal('success'),
  currency: z.literal('NGN'),
});

/** A descriptive field never invalidates a credit. PostgreSQL text cannot hold NUL. */
const optionalTextSchema = z
  .string()
  .transform((text) => text.replaceAll('\0', '').trim() || null)
  .catch(null);

const creditSchema = z.object({
  reference: z.string().min(1),
  amount: z.int().positive(),
  fees: z.int().nonnegative().nullish(),
  paid_at: z.iso.datetime({ offset: true }).nullable().catch(null),
  paidAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  customer: z.object({ customer_code: optionalTextSchema }).nullish(),
  authorization: z
    .object({
      receiver_bank_account_number: optionalTextSchema,
      narration: optionalTextSchema,
      sender_name: optionalTextSchema,
      sender_bank: optionalTextSchema,
      sender_bank_account_number: optionalTextSchema,
    })
    .nullish(),
});

const transactionPageSchema = z.object({
  data: z.array(z.looseObject({})),
  meta: z.object({ pageCount: z.coerce.number().optional() }).optional(),
});

/** True for a successful naira transfer into a dedicated account. */
export function isCredit(transaction: unknown): boolean {
  return creditFilterSchema.safeParse(transaction).success;
}

/** Throws a ZodError when the reference, amount or fees of transaction are unreadable. */
export function parseCredit(transaction: unknown): PartnerCredit {
  const { reference, amount, fees, customer, authorization, ...timestamps } = creditSchema.parse(transaction);
  const paidAt = timestamps.paid_at ?? timestamps.paidAt;
  return {
    providerRef: reference,
    customerId: customer?.customer_code ?? null,
    accountNumber: authorization?.receiver_bank_account_number ?? null,
    amountKobo: amount,
    feeKobo: fees ?? 0,
    narration: authorization?.narration ?? null,
    senderName: authorization?.sender_name ?? null,
    senderBank: authorization?.sender_bank ?? null,
    senderAccount: authorization?.sender_bank_account_number ?? null,
    receivedAt: paidAt === null ? null : new Date(paidAt),
  };
}

export async function* listCredits(
  apiClient: ApiClient,
  logger: Logger,
  range: { from: Date; to: Date },
): AsyncIterable<PartnerCredit> {
  for await (const transaction of listTransactions(apiClient, range)) {
    if (!isCredit(transaction)) {
      continue;
    }
    if (creditSchema.safeParse(transaction).success) {
      yield parseCredit(transaction);
    } else {
      logger.error({ alert: 'credit_unreadable', transactionId: transaction.id }, 'Paystack lists a malformed credit');
    }
  }
}

async function* listTransactions(
  apiClient: ApiClient,
  { from, to }: { from: Date; to: Date },
): AsyncIterable<Record<string, unknown>> {
  const query = { status: 'success', from: from.toISOString(), to: to.toISOString(), perPage: '100', per_page: '100' };
  for (let page = 1; page <= MAX_PAGE_COUNT; page++) {
    const { data, meta } = await apiClient.sendRequest({
      method: 'GET',
      path: '/transaction',
      query: { ...query, page: String(page) },
      responseSchema: transactionPageSchema,
    });
    yield* data;
    if (data.length === 0 || page >= (meta?.pageCount ?? Infinity)) {
      return;
    }
  }
  throw new PartnerUnavailableError(`Paystack GET /transaction returned more than ${MAX_PAGE_COUNT} pages`);
}
