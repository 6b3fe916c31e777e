import { setTimeout } from 'node:timers/promises';

import { PartnerUnavailableError } from '../../src/ports/banking-partner.ts';
import { buildSignatureHeaders, type FakeBankEvent } from './events.ts';

export interface WebhookResponse {
  statusCode: number;
}

export type DeliverWebhook = (rawBody: string, headers: Record<string, string>) => Promise<WebhookResponse>;

export interface NetworkControls {
  /** While false, calls fail as in an outage of the partner's API. Webhooks are still delivered. */
  setAvailable: (isAvailable: boolean) => void;
  /** Signs and delivers event without changing the fake's records: a stale, repeated or unknown event. */
  deliverEvent: (event: FakeBankEvent) => Promise<WebhookResponse>;
  /** Resolves once the webhooks that openAccount and initiateTransfer have scheduled are answered. */
  waitForWebhooks: () => Promise<void>;
}

/** Both directions of the connection between the server and the fake partner. */
export interface FakeNetwork extends NetworkControls {
  isAvailable: () => boolean;
  /** Resolves to the result of getResult, or rejects with PartnerUnavailableError during an outage. */
  answerCall: <Result>(getResult: () => Result) => Promise<Result>;
  scheduleWebhook: (delayMs: number, sendWebhook: () => Promise<unknown>) => void;
}

export function createFakeNetwork(deliverWebhook: DeliverWebhook): FakeNetwork {
  const scheduledWebhooks = new Set<Promise<unknown>>();
  let isAvailable = true;

  return {
    isAvailable: () => isAvailable,
    setAvailable(value) {
      isAvailable = value;
    },
    answerCall(getResult) {
      return isAvailable
        ? Promise.resolve(getResult())
        : Promise.reject(new PartnerUnavailableError('The fake banking partner is set to unavailable'));
    },
    deliverEvent(event) {
      const rawBody = JSON.stringify(event);
      return deliverWebhook(rawBody, { 'content-type': 'application/json', ...buildSignatureHeaders(rawBody) });
    },
    scheduleWebhook(delayMs, sendWebhook) {
      const webhook = setTimeout(delayMs)
        .then(sendWebhook)
        // A delivery to a stopped server is a lost webhook, which polling and reconciliation recover.
        .catch(() => undefined)
        .finally(() => scheduledWebhooks.delete(webhook));
      scheduledWebhooks.add(webhook);
    },
    async waitForWebhooks() {
      await Promise.all(scheduledWebhooks);
    },
  };
}
