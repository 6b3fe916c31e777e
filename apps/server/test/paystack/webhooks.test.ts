import { addSeconds } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { buildLegacySignatureHeaders, buildSignatureHeaders, SIGNING_SECRET } from './simulator/signature.ts';
import { START_TIME, startPaystack } from './start-paystack.ts';

const RAW_BODY = '{ "event": "subscription.create", "data": {} }';

function buildHeaders({ offsetSeconds = 0, rawBody = RAW_BODY, signingSecrets = [SIGNING_SECRET] }) {
  return buildSignatureHeaders(rawBody, { signedAt: addSeconds(START_TIME, offsetSeconds), signingSecrets });
}

describe('with a signing secret', () => {
  test.each([
    ['300 seconds old', buildHeaders({ offsetSeconds: -300 })],
    ['the second of two keys', buildHeaders({ signingSecrets: ['whsec_previous', SIGNING_SECRET] })],
  ])('a signature that is %s is accepted', async (description, headers) => {
    const { partner } = await startPaystack();

    expect(partner.parseWebhook(Buffer.from(RAW_BODY), headers)).toEqual({ type: 'ignored' });
  });

  test.each([
    ['301 seconds old', buildHeaders({ offsetSeconds: -301 })],
    ['301 seconds in the future', buildHeaders({ offsetSeconds: 301 })],
    ['of another body', buildHeaders({ rawBody: '{"event":"subscription.create","data":{}}' })],
    ['of another secret', buildHeaders({ signingSecrets: ['whsec_other'] })],
    ['of the legacy scheme', buildLegacySignatureHeaders(RAW_BODY)],
    ['empty', { 'paystack-signature': `t=${START_TIME.getTime() / 1000},v1=key0:` }],
    ['malformed', { 'paystack-signature': 'v1' }],
  ])('a signature that is %s is refused', async (description, headers) => {
    const { partner } = await startPaystack();

    expect(partner.parseWebhook(Buffer.from(RAW_BODY), headers)).toBeNull();
  });
});

describe('without a signing secret', () => {
  test('a signature of the secret key is accepted', async () => {
    const { partner } = await startPaystack({ webhookSigningSecret: undefined });

    const event = partner.parseWebhook(Buffer.from(RAW_BODY), buildLegacySignatureHeaders(RAW_BODY));

    expect(event).toEqual({ type: 'ignored' });
  });

  test('a signature of another key is refused', async () => {
    const { partner } = await startPaystack({ webhookSigningSecret: undefined });

    const event = partner.parseWebhook(Buffer.from(RAW_BODY), buildLegacySignatureHeaders(RAW_BODY, 'sk_test_other'));

    expect(event).toBeNull();
  });
});

test.each([
  ['dedicatedaccount.assign.success', null],
  ['dedicatedaccount.assign.failed', 'The bank could not confirm your details'],
])('%s is an account event', async (eventName, rejectionReason) => {
  const { parseSignedEvent } = await startPaystack();

  const event = parseSignedEvent({ event: eventName, data: { customer: { customer_code: 'CUS_1' } } });

  expect(event).toEqual({ type: 'account', customerId: 'CUS_1', rejectionReason });
});
