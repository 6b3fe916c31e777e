import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { onTestFinished } from 'vitest';
import { createPaystackBankingPartner } from '../../src/adapters/paystack/paystack-banking-partner.ts';
import { startPaystackSimulator } from './simulator/paystack-simulator.ts';
import { buildSignatureHeaders, SECRET_KEY, SIGNING_SECRET } from './simulator/signature.ts';

export const START_TIME = new Date('2027-03-10T09:00:00Z');

/** Starts a simulator for the current test, and the adapter that calls it. */
export async function startPaystack(options = {}) {
  let time = START_TIME;
  const clock = { now: () => time };
  const simulator = await startPaystackSimulator(clock);
  onTestFinished(() => simulator.close());

  const alerts = [];
  const logger = pino({}, { write: (line) => alerts.push(JSON.parse(line).alert) });
  const defaultOptions = {
    baseUrl: simulator.baseUrl,
    secretKey: SECRET_KEY,
    webhookSigningSecret: SIGNING_SECRET,
    timeoutMs: 30_000,
    preferredBank: 'wema-bank',
    customerEmailDomain: 'api.example.com',
  };
  const partner = createPaystackBankingPartner({ ...defaultOptions, ...options }, clock, logger);

  return {
    partner,
    simulator,
    alerts,
    setTime(timestamp) {
      time = new Date(timestamp);
    },
    parseSignedEvent(event) {
      const rawBody = JSON.stringify(event);
      return partner.parseWebhook(Buffer.from(rawBody), buildSignatureHeaders(rawBody, { signedAt: time }));
    },
  };
}

export async function openFundedAccount({ partner, simulator }) {
  const { customerId } = await partner.openAccount(buildOpenAccountRequest());
  simulator.decideIdentification(customerId);
  const account = await partner.syncAccount(customerId);
  simulator.receiveCredit({ accountNumber: account.accountNumber, amountKobo: 100_000_00 });
  return account;
}

export function buildOpenAccountRequest(overrides = {}) {
  return {
    profileId: randomUUID(),
    firstName: 'Ada',
    lastName: 'Obi',
    phone: '+2348031234567',
    identityType: 'bvn',
    // The fake partner, like the simulator, leaves this request pending.
    identityNumber: '22200000002',
    bankAccount: { bankCode: '058', accountNumber: '0123456789' },
    ...overrides,
  };
}

export function buildTransferRequest(overrides = {}) {
  return {
    reference: randomUUID(),
    bankCode: '058',
    // The fake partner, like the simulator, leaves this transfer pending.
    accountNumber: '0123450002',
    accountName: 'CHINEDU OKAFOR',
    amountKobo: 20_000_00,
    note: null,
    ...overrides,
  };
}
