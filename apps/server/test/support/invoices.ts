import { randomUUID } from 'node:crypto';
import { anonymousApiClient } from './api-client.ts';
import { createClient } from './clients.ts';

/** `subtotalMinor` is shorthand for one item of that price. */
export function buildInvoice({ subtotalMinor = 100_000_00, ...overrides }) {
  return {
    id: randomUUID(),
    currency: 'NGN',
    issueDate: '2027-01-04',
    dueDate: '2027-01-21',
    items: [{ description: 'Logo design', quantity: '1', unitPriceMinor: subtotalMinor }],
    ...overrides,
  };
}

export async function createDraft(profile, overrides = {}) {
  const clientId = overrides.clientId ?? (await createClient(profile)).id;
  return profile.post('/invoices', buildInvoice({ clientId, ...overrides }));
}

export async function createSentInvoice(profile, overrides) {
  const draft = await createDraft(profile, overrides);
  return profile.post(`/invoices/${draft.id}/send`, { channel: 'link' });
}

export function getInvoice(profile, invoice) {
  return profile.get(`/invoices/${invoice.id}`);
}

export function getPublicPage(invoice) {
  return anonymousApiClient.sendRequest('GET', `/public/invoice/${invoice.publicToken}`);
}
