import { randomUUID } from 'node:crypto';

import { TODAY } from './fake-clock.ts';
import { bankingPartner } from './test-server.ts';

export function buildExternalPayment(overrides) {
  return { id: randomUUID(), amountMinor: 100_000_00, receivedDate: TODAY, ...overrides };
}

/** Pays the invoice's total unless `overrides` has amountMinor. */
export function recordExternalPayment(profile, invoice, overrides) {
  return profile.post(
    `/invoices/${invoice.id}/payments`,
    buildExternalPayment({ amountMinor: invoice.totalMinor, ...overrides }),
  );
}

/** Delivers a signed credit webhook, and returns the wallet transaction. `reference` is the bank narration. */
export async function sendCredit(profile, credit) {
  const { providerRef } = await bankingPartner.sendCredit({ accountNumber: profile.accountNumber, ...credit });
  const { items } = await profile.get('/wallet/transactions?limit=200');
  return items.find((item) => item.providerRef === providerRef);
}

/** Sends a credit that carries the invoice's payment reference. */
export function payByCredit(profile, invoice, amountKobo = invoice.totalMinor) {
  return sendCredit(profile, { amountKobo, reference: invoice.paymentReference });
}
