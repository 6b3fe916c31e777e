import { INVOICE_STATUSES } from '@invoicing/domain/invoice-status';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { TODAY } from '../support/fake-clock.ts';
import { buildErrorResponse, listItems, repeatConcurrently } from '../support/http-client.ts';
import { createDraft, createSentInvoice } from '../support/invoices.ts';
import { recordExternalPayment } from '../support/payments.ts';
import { createProfile } from '../support/profiles.ts';

test('each status filter selects the invoices that have that status', async () => {
  const profile = await createProfile();
  await createDraft(profile);
  await createSentInvoice(profile, { dueDate: TODAY });
  await createSentInvoice(profile, { dueDate: '2027-01-06' });
  await recordExternalPayment(profile, await createSentInvoice(profile), { amountMinor: 1 });
  await recordExternalPayment(profile, await createSentInvoice(profile, { dueDate: '2027-01-06' }));
  await profile.post(`/invoices/${(await createSentInvoice(profile)).id}/void`);

  const lists = await Promise.all(INVOICE_STATUSES.map((status) => listItems(profile, `/invoices?status=${status}`)));

  expect(lists).toMatchObject(INVOICE_STATUSES.map((status) => [{ status }]));
});

test.each([
  ['delta', ['INV-0001']],
  ['0002', ['INV-0002']],
  ['%', ['INV-0002']],
  ['_', []],
])('a search for "%s" finds %j', async (search, expected) => {
  const profile = await createProfile();
  for (const name of ['Delta Foods', '100% Cotton']) {
    await createDraft(profile, { clientId: (await createClient(profile, { name })).id });
  }

  const invoices = await listItems(profile, `/invoices?search=${encodeURIComponent(search)}`);

  expect(invoices.map(({ number }) => number)).toEqual(expected);
});

test('a new invoice does not shift the next page', async () => {
  const profile = await createProfile();
  await repeatConcurrently(3, () => createDraft(profile));
  const { nextCursor } = await profile.get('/invoices?limit=2');

  await createDraft(profile);

  expect(await profile.get(`/invoices?limit=2&cursor=${nextCursor}`)).toMatchObject({
    items: [{ number: 'INV-0001' }],
    nextCursor: null,
  });
});

test.each(['cursor=abc', 'limit=201', 'status=late', 'search=%00'])('the query %s is refused', async (query) => {
  const profile = await createProfile();

  expect(await profile.sendRequest('GET', `/invoices?${query}`)).toMatchObject(
    buildErrorResponse(400, 'validation_failed'),
  );
});
