import { expect, test } from 'vitest';
import { createClient, createProject } from '../support/clients.ts';
import { buildErrorResponse } from '../support/http-client.ts';
import { buildInvoice, createDraft } from '../support/invoices.ts';
import { createProfile } from '../support/profiles.ts';

test('the first invoice of a profile is the draft INV-0001', async () => {
  const profile = await createProfile();

  const invoice = await createDraft(profile);

  expect(invoice).toMatchObject({ number: 'INV-0001', status: 'draft' });
});

test('VAT is charged after the discount', async () => {
  const profile = await createProfile();
  const items = [{ description: 'Banner', quantity: '4', unitPriceMinor: 25_000_00 }];

  const invoice = await createDraft(profile, { items, discountMinor: 20_000_00, vatRate: '0.075' });

  expect(invoice).toMatchObject({ vatMinor: 6_000_00, totalMinor: 86_000_00 });
});

test('concurrent creates, one of them repeated, get consecutive numbers', async () => {
  const profile = await createProfile();
  const client = await createClient(profile);
  const requests = Array.from({ length: 20 }, () => buildInvoice({ clientId: client.id }));

  await Promise.all([...requests, requests[0]].map((request) => profile.post('/invoices', request)));

  const { items } = await profile.get('/invoices');
  expect(items.map(({ number }) => Number(number.slice('INV-'.length)))).toEqual([
    20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
  ]);
});

test.each([
  [{ dueDate: '2027-01-03' }, { dueDate: 'The due date is before the issue date' }],
  [{ discountMinor: 100_000_01 }, { discountMinor: 'The discount is more than the subtotal' }],
  [{ discountMinor: 100_000_00 }, { items: 'The total must be above zero' }],
  [{ items: [] }, { items: 'Add an item' }],
  [{ vatRate: '7.5' }, { vatRate: 'Enter a VAT rate from 0 to 100%' }],
])('%j is refused with a message for its field', async (overrides, expectedFields) => {
  const profile = await createProfile();
  const client = await createClient(profile);

  const response = await profile.sendRequest('POST', '/invoices', buildInvoice({ clientId: client.id, ...overrides }));

  expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed', expectedFields));
});

test("another client's project is refused", async () => {
  const profile = await createProfile();
  const client = await createClient(profile);
  const project = await createProject(profile);

  const response = await profile.sendRequest(
    'POST',
    '/invoices',
    buildInvoice({ clientId: client.id, projectId: project.id }),
  );

  expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
});
