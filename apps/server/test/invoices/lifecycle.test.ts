import { expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { buildErrorResponse, listItems } from '../support/http-client.ts';
import { getIncomeKobo } from '../support/incomes.ts';
import { createDraft, createSentInvoice, getPublicPage } from '../support/invoices.ts';
import { recordExternalPayment } from '../support/payments.ts';
import { createProfile } from '../support/profiles.ts';
import { mailer } from '../support/test-server.ts';

test.each([
  ['PATCH', { notes: 'Changed' }, 'invoice_not_draft'],
  ['DELETE', undefined, 'invoice_not_deletable'],
])('%s on a sent invoice is refused', async (method, body, code) => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);

  expect(await profile.sendRequest(method, `/invoices/${invoice.id}`, body)).toMatchObject(
    buildErrorResponse(409, code),
  );
});

test('editing a draft recalculates its total', async () => {
  const profile = await createProfile();
  const draft = await createDraft(profile);

  expect(
    (await profile.patch(`/invoices/${draft.id}`, { discountMinor: 20_000_00, vatRate: '0.075' })).totalMinor,
  ).toBe(86_000_00);
});

test('sending e-mails the link to the client', async () => {
  const profile = await createProfile();
  const draft = await createDraft(profile);

  await profile.post(`/invoices/${draft.id}/send`, { channel: 'email' });

  await expect.poll(() => mailer.listEmails(draft.clientEmail)[0]?.text).toContain(draft.publicUrl);
});

test('sending by e-mail needs an address', async () => {
  const profile = await createProfile();
  const draft = await createDraft(profile, { clientId: (await createClient(profile, { email: null })).id });

  expect(await profile.sendRequest('POST', `/invoices/${draft.id}/send`, { channel: 'email' })).toMatchObject(
    buildErrorResponse(409, 'client_email_required'),
  );
});

test("a sent invoice keeps the client's old address", async () => {
  const profile = await createProfile();
  const client = await createClient(profile, { address: '1 Old Road' });
  const invoice = await createSentInvoice(profile, { clientId: client.id });

  await profile.patch(`/clients/${client.id}`, { address: '2 New Road' });

  expect((await getPublicPage(invoice)).body).toContain('1 Old Road');
});

test('a paid invoice cannot be voided', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);
  await recordExternalPayment(profile, invoice);

  expect(await profile.sendRequest('POST', `/invoices/${invoice.id}/void`)).toMatchObject(
    buildErrorResponse(409, 'invoice_already_paid'),
  );
});

async function createVoidInvoiceWithPayment() {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);
  await recordExternalPayment(profile, invoice, { amountMinor: 30_000_00 });
  await profile.post(`/invoices/${invoice.id}/void`);
  return { profile, invoice };
}

test("a void invoice's payment remains income", async () => {
  const { profile } = await createVoidInvoiceWithPayment();

  expect(await getIncomeKobo(profile)).toBe(30_000_00);
});

test('a void invoice counts as billed up to its paid amount', async () => {
  const { profile, invoice } = await createVoidInvoiceWithPayment();

  expect((await profile.get(`/clients/${invoice.clientId}`)).totals.billedNgnKobo).toBe(30_000_00);
});

test('a void invoice with a payment cannot be deleted', async () => {
  const { profile, invoice } = await createVoidInvoiceWithPayment();

  expect(await profile.sendRequest('DELETE', `/invoices/${invoice.id}`)).toMatchObject(
    buildErrorResponse(409, 'invoice_has_payments'),
  );
});

test('a part-paid invoice that was due yesterday is overdue by its balance', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile, { subtotalMinor: 300_000_00, dueDate: '2027-01-06' });

  await recordExternalPayment(profile, invoice, { amountMinor: 120_000_00 });

  expect(await listItems(profile, '/invoices?status=overdue')).toMatchObject([
    { status: 'overdue', balanceDueMinor: 180_000_00 },
  ]);
});

test('undoing a payment restores every figure', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile, { subtotalMinor: 75_000_00, dueDate: '2027-01-05' });
  const urls = [
    `/invoices/${invoice.id}`,
    `/public/invoice/${invoice.publicToken}`,
    `/clients/${invoice.clientId}`,
    '/tax/2027',
    '/dashboard',
  ];
  const readFigures = () => Promise.all(urls.map(profile.get));
  const expected = await readFigures();
  const payment = await recordExternalPayment(profile, invoice);

  await profile.delete(`/payments/${payment.id}`);

  expect(await readFigures()).toEqual(expected);
});

test('a foreign payment stores the naira actually received', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile, { currency: 'USD', subtotalMinor: 200_00 });

  expect(await recordExternalPayment(profile, invoice, { amountNgnKobo: 290_000_00 })).toMatchObject({
    amountNgnKobo: 290_000_00,
    fxRate: '1450',
  });
});
