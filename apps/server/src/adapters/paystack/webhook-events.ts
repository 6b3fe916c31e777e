import { z } from 'zod';

import type { BankEvent } from '../../ports/banking-partner.ts';
import { isCredit, parseCredit } from './credits.ts';

/** Shown to the user when a failure event has no reason. */
const DEFAULT_REJECTION_REASON = 'The bank could not confirm your details';

const envelopeSchema = z.object({ event: z.string(), data: z.unknown().optional() });
const transferSchema = z.object({ reference: z.string() });
const identificationSchema = z.object({ customer_code: z.string(), reason: z.string().nullish() });
const assignmentSchema = z.object({ customer: z.object({ customer_code: z.string() }) });

/** Throws for a malformed event of a known name: the route then answers 500, and Paystack redelivers it. */
export function parseEvent(rawBody: Buffer): BankEvent {
  const { event, data } = envelopeSchema.parse(JSON.parse(rawBody.toString()));
  switch (event) {
    case 'charge.success':
      return isCredit(data) ? { type: 'credit', credit: parseCredit(data) } : { type: 'ignored' };
    case 'transfer.success':
      return { type: 'transfer', reference: transferSchema.parse(data).reference, status: 'success' };
    case 'transfer.failed':
      return { type: 'transfer', reference: transferSchema.parse(data).reference, status: 'failed' };
    case 'transfer.reversed':
      return { type: 'transfer', reference: transferSchema.parse(data).reference, status: 'reversed' };
    case 'customeridentification.success':
      return buildAccountEvent(identificationSchema.parse(data).customer_code, null);
    case 'customeridentification.failed': {
      const identification = identificationSchema.parse(data);
      return buildAccountEvent(identification.customer_code, identification.reason ?? DEFAULT_REJECTION_REASON);
    }
    case 'dedicatedaccount.assign.success':
      return buildAccountEvent(assignmentSchema.parse(data).customer.customer_code, null);
    case 'dedicatedaccount.assign.failed':
      return buildAccountEvent(assignmentSchema.parse(data).customer.customer_code, DEFAULT_REJECTION_REASON);
    default:
      return { type: 'ignored' };
  }
}

function buildAccountEvent(customerId: string, rejectionReason: string | null): BankEvent {
  return { type: 'account', customerId, rejectionReason };
}
