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

export function buildAdjustment(overrides) {
  return { id: randomUUID(), adjustmentType: 'withholding_tax', amountMinor: 5_000_00, date: TODAY, ...overrides };
}

export function createAdjustment(profile, invoice, overrides) {
  return profile.post(`/invoices/${invoice.id}/adjustments`, buildAdjustment(overrides));
}

/** Each of `allocations` is [invoice, amountKobo]. */
export function allocateCredit(profile, credit, ...allocations) {
  return profile.put(`/wallet/transactions/${credit.id}/allocations`, {
    allocations: allocations.map(([invoice, amountKobo]) => ({ invoiceId: invoice.id, amountKobo })),
  });
}
