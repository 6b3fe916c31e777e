import { randomUUID } from 'node:crypto';

import type { BankingPartner } from '../../src/ports/banking-partner.ts';
import type { Clock } from '../../src/ports/clock.ts';
import { convertCreditEvent, type CreditEvent } from './events.ts';
import type { FakeNetwork, WebhookResponse } from './network.ts';

interface CreditRequest {
  accountNumber: string;
  amountKobo: number;
  feeKobo?: number;
  /** The payer's free text, as a bank narration. */
  reference?: string;
  senderName?: string;
  providerRef?: string;
  /** Defaults to the clock's time. Null sends an event without a time. */
  receivedAt?: Date | null;
}

export interface CreditControls {
  /** The partner's credits by providerRef. */
  credits: Map<string, CreditEvent>;
  /** Records a credit and delivers its webhook. A known providerRef redelivers the original event. */
  sendCredit(request: CreditRequest): Promise<WebhookResponse & { providerRef: string }>;
  /** Records a credit whose webhook is lost: only listCredits reports it. */
  recordCredit(request: CreditRequest): CreditEvent;
}

export function createFakeCredits(
  network: FakeNetwork,
  clock: Clock,
): CreditControls & Pick<BankingPartner, 'listCredits'> {
  const credits = new Map<string, CreditEvent>();

  function recordCredit({
    providerRef = randomUUID(),
    receivedAt = clock.now(),
    ...request
  }: CreditRequest): CreditEvent {
    const event = credits.get(providerRef) ?? {
      event: 'transfer.credit',
      account_number: request.accountNumber,
      amount_kobo: request.amountKobo,
      fee_kobo: request.feeKobo,
      provider_ref: providerRef,
      reference: request.reference,
      sender_name: request.senderName,
      sender_bank: 'GTBank',
      sender_account: 'XXXXXX4821',
      received_at: receivedAt?.toISOString(),
    };
    credits.set(providerRef, event);
    return event;
  }

  return {
    credits,
    recordCredit,
    async sendCredit(request) {
      const event = recordCredit(request);
      const { statusCode } = await network.deliverEvent(event);
      return { statusCode, providerRef: event.provider_ref };
    },
    async *listCredits({ from, to }) {
      const allCredits = await network.answerCall(() => [...credits.values()].map(convertCreditEvent));
      yield* allCredits.filter(({ receivedAt }) => receivedAt === null || (receivedAt >= from && receivedAt <= to));
    },
  };
}
