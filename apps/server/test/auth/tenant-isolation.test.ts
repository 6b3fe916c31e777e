// Every authenticated route of the OpenAPI document must appear in one of the tables below.
import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { anonymousApiClient } from '../support/api-client.ts';
import { createClient, createProject } from '../support/clients.ts';
import { buildExpense, buildImage, buildUpload, createExpense, uploadImage } from '../support/expenses.ts';
import { buildErrorResponse, listItems } from '../support/http-client.ts';
import { buildIncome, createIncome } from '../support/incomes.ts';
import { buildInvoice, createDraft, createSentInvoice } from '../support/invoices.ts';
import { waitForJobs } from '../support/jobs.ts';
import {
  buildAdjustment,
  buildExternalPayment,
  createAdjustment,
  recordExternalPayment,
  sendCredit,
} from '../support/payments.ts';
import { createProfileWithWallet } from '../support/profiles.ts';
import { database } from '../support/test-server.ts';
import { buildTransfer, buildTransferExpense, buildVendor, createVendor, sendTransfer } from '../support/transfers.ts';

const SECRET_TEXT = 'Confidential';
const SECRET_AMOUNT = 7_654_321;

async function createTenant(name, amountMinor) {
  const profile = await createProfileWithWallet({ businessName: name, firstName: name, balanceKobo: amountMinor });
  const client = await createClient(profile, { name });
  const clientId = client.id;
  const project = await createProject(profile, { clientId, name });
  const invoice = await createSentInvoice(profile, { clientId, projectId: project.id, subtotalMinor: 9 * amountMinor });
  const expense = await createExpense(profile, { note: name, amountMinor, clientId });
  const records = {
    client,
    project,
    invoice,
    expense,
    draft: await createDraft(profile, { clientId }),
    payment: await recordExternalPayment(profile, invoice, { amountMinor }),
    adjustment: await createAdjustment(profile, invoice),
    credit: await sendCredit(profile, { amountKobo: amountMinor, senderName: name }),
    vendor: await createVendor(profile, { name }),
    transfer: await sendTransfer(profile, { note: name }),
    income: await createIncome(profile, { note: name, amountMinor, clientId }),
    image: (await uploadImage(profile, expense)).body,
    schedule: await profile.post('/recurring-invoices', buildSchedule({ invoiceId: invoice.id })),
    session: (await listItems(profile, '/auth/sessions'))[0],
  };
  await waitForJobs();
  return { profile, ...Object.fromEntries(Object.entries(records).map(([key, { id }]) => [key, id])) };
}

function buildSchedule(overrides) {
  return { id: randomUUID(), frequency: 'weekly', startDate: '2027-06-01', shouldSend: false, ...overrides };
}

const other = await createTenant(SECRET_TEXT, SECRET_AMOUNT);
const own = await createTenant('Caller', 900_000_00);

/** [route, the other profile's id in the path, body] */
const RECORD_REQUESTS = [
  ['DELETE /auth/sessions/{id}', other.session],
  ...['client', 'project', 'vendor', 'expense', 'income'].flatMap((type) => [
    [`GET /${type}s/{id}`, other[type]],
    [`PATCH /${type}s/{id}`, other[type], { name: 'Changed', note: 'Changed' }],
    [`DELETE /${type}s/{id}`, other[type]],
  ]),
  ['POST /expenses/{id}/keep', other.expense],
  ['GET /invoices/{id}', other.invoice],
  ['PATCH /invoices/{id}', other.draft, { notes: 'Changed' }],
  ['DELETE /invoices/{id}', other.draft],
  ['GET /invoices/{id}/pdf', other.invoice],
  ['POST /invoices/{id}/send', other.draft, { channel: 'link' }],
  ['POST /invoices/{id}/void', other.invoice],
  ['POST /invoices/{id}/reminders', other.invoice],
  ['POST /invoices/{id}/payments', other.invoice, buildExternalPayment()],
  ['POST /invoices/{id}/adjustments', other.invoice, buildAdjustment()],
  ['PATCH /adjustments/{id}', other.adjustment, { hasCreditNote: true }],
  ['DELETE /adjustments/{id}', other.adjustment],
  ['DELETE /payments/{id}', other.payment],
  ['GET /payments/{id}/receipt', other.payment],
  ['GET /wallet/transactions/{id}', other.credit],
  ['PATCH /wallet/transactions/{id}', other.credit, { creditType: 'loan_or_gift' }],
  ['PUT /wallet/transactions/{id}/allocations', other.credit, { allocations: [] }],
  ['PUT /wallet/transactions/{id}/duplicate-answer', other.credit, { isSameMoney: true }],
  ['GET /transfers/{id}', other.transfer],
  ['GET /transfers/{id}/pdf', other.transfer],
  ['GET /media/{id}', other.image],
  ['DELETE /media/{id}', other.image],
  ['GET /recurring-invoices/{id}', other.schedule],
  ['PATCH /recurring-invoices/{id}', other.schedule, { status: 'ended' }],
];

const image = await buildImage().jpeg().toBuffer();
const foreignReferences = [{ clientId: other.client }, { projectId: other.project }];

/** [route, the caller's own id in the path, a body that refers to or reuses the other profile's id] */
const REFERENCE_REQUESTS = [
  ['POST /clients', null, { id: other.client, name: 'Changed' }],
  ['POST /projects', null, { id: other.project, clientId: own.client, name: 'Changed' }],
  ['POST /projects', null, { id: randomUUID(), clientId: other.client, name: 'Changed' }],
  ['POST /vendors', null, buildVendor({ id: other.vendor })],
  ...[...foreignReferences, { id: other.invoice }, { originalInvoiceId: other.invoice }].map((fields) => [
    'POST /invoices',
    null,
    buildInvoice({ clientId: own.client, ...fields }),
  ]),
  ...foreignReferences.map((fields) => ['PATCH /invoices/{id}', own.draft, fields]),
  ...[...foreignReferences, { vendorId: other.vendor }, { id: other.expense }].map((fields) => [
    'POST /expenses',
    null,
    buildExpense(fields),
  ]),
  ...[...foreignReferences, { vendorId: other.vendor }].map((fields) => ['PATCH /expenses/{id}', own.expense, fields]),
  ...[{ clientId: other.client }, { id: other.income }].map((fields) => ['POST /incomes', null, buildIncome(fields)]),
  ['PATCH /incomes/{id}', own.income, { clientId: other.client }],
  ...[{ vendorId: other.vendor }, { id: other.transfer }].map((fields) => [
    'POST /transfers',
    null,
    buildTransfer(fields),
  ]),
  ...[...foreignReferences, { id: other.expense }].map((fields) => [
    'POST /transfers',
    null,
    buildTransfer({ expense: { ...buildTransferExpense(), ...fields } }),
  ]),
  ['POST /invoices/{id}/payments', own.invoice, buildExternalPayment({ id: other.payment })],
  ['POST /invoices/{id}/adjustments', own.invoice, buildAdjustment({ id: other.adjustment })],
  [
    'PUT /wallet/transactions/{id}/allocations',
    own.credit,
    { allocations: [{ invoiceId: other.invoice, amountKobo: 100 }] },
  ],
  ['POST /receipts', null, { paymentId: other.payment }],
  ['POST /media', null, buildUpload(image, { id: randomUUID(), expenseId: other.expense })],
  ['POST /media', null, buildUpload(image, { id: other.image, expenseId: own.expense })],
  ['POST /recurring-invoices', null, buildSchedule({ invoiceId: other.invoice })],
  ['POST /recurring-invoices', null, buildSchedule({ id: other.schedule, invoiceId: own.invoice })],
];

const COLLECTION_URLS = [
  '/auth/sessions',
  '/profile',
  '/wallet',
  '/wallet/transactions',
  '/clients',
  '/vendors',
  '/recurring-invoices',
  '/dashboard',
  ...['/projects', '/invoices', '/expenses', '/incomes'].flatMap((url) => [url, `${url}?clientId=${other.client}`]),
  `/payments?clientId=${other.client}`,
  `/invoices?search=${SECRET_TEXT}`,
  '/spending?year=2027&groupBy=client',
  '/tax/2027',
  '/tax/2027/records?group=income',
  '/tax/2027/records?group=expenses',
  '/exports/2027',
];

/** These take no id of an existing record, and return no stored record but the caller's own. */
const ROUTES_WITHOUT_REFERENCES = [
  'GET /banks',
  'GET /banks/{bankCode}/accounts/{accountNumber}',
  'GET /fx-rates',
  'GET /transfers/fee',
  'GET /wallet/kyc-requirements',
  'POST /wallet/kyc',
  'PATCH /profile',
  'DELETE /profile',
  'PUT /push-token',
  'PATCH /tax/{year}',
  'POST /tax/{year}/wallet-fee-expenses',
  'POST /imports/{recordType}',
  'POST /auth/transfer-authorization',
  'PUT /auth/transfer-pin',
  'POST /auth/transfer-pin/reset',
];

const { paths } = await anonymousApiClient.get('/openapi.json');
const authenticatedRoutes = Object.entries(paths).flatMap(([url, operations]) =>
  Object.entries(operations)
    .filter(([, operation]) => operation.security === undefined)
    .map(([method]) => `${method.toUpperCase()} ${url}`),
);

function callRoute(apiClient, route, id, body) {
  const [method, url] = route.split(' ');
  return apiClient.sendRequest(method, url.replace('{id}', id), body);
}

async function readOtherProfileRows() {
  const tables = (await database.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'profile_id'),
  );
  return Promise.all(
    tables.map(({ name }) =>
      database
        .selectFrom(name)
        .selectAll()
        .where('profileId', '=', other.profile.id)
        .orderBy(sql`${sql.table(name)}::text`)
        .execute(),
    ),
  );
}

const initialRows = await readOtherProfileRows();

test('every authenticated route has an isolation case', () => {
  const coveredRoutes = [
    ...[...RECORD_REQUESTS, ...REFERENCE_REQUESTS].map(([route]) => route),
    ...COLLECTION_URLS.map((url) => `GET ${url.split('?')[0].replace('2027', '{year}')}`),
    ...ROUTES_WITHOUT_REFERENCES,
  ];

  expect(new Set(coveredRoutes)).toEqual(new Set(authenticatedRoutes));
});

test.each(authenticatedRoutes)('%s needs a session', async (route) => {
  expect((await callRoute(anonymousApiClient, route, randomUUID())).status).toBe(401);
});

test.each([...RECORD_REQUESTS, ...REFERENCE_REQUESTS])(
  "%s does not find another profile's record (%#)",
  async (route, id, body) => {
    expect(await callRoute(own.profile, route, id, body)).toMatchObject(buildErrorResponse(404, 'not_found'));
  },
);

test("no request changes another profile's rows", async () => {
  for (const request of [...RECORD_REQUESTS, ...REFERENCE_REQUESTS]) {
    await callRoute(own.profile, ...request);
  }

  expect(await readOtherProfileRows()).toEqual(initialRows);
});

test.each(COLLECTION_URLS)('collection %# shows nothing of another profile', async (url) => {
  const body = await own.profile.get(url);

  const text = Buffer.isBuffer(body) ? Buffer.concat(Object.values(unzipSync(body))).toString() : JSON.stringify(body);
  expect(text).not.toMatch(new RegExp([SECRET_TEXT, SECRET_AMOUNT, other.session].join('|'), 'i'));
});
