import { DAY_MS } from '@invoicing/domain/dates';
import { expect, test } from 'vitest';
import { buildErrorResponse, listItems, repeatConcurrently } from '../support/http-client.ts';
import {
  buildKycRequest,
  createProfileWithWallet,
  createSession,
  IDENTITY_NUMBER,
  TRANSFER_PIN,
} from '../support/profiles.ts';
import { clock, mailer } from '../support/test-server.ts';
import { buildTransfer, buildVendor, createVendor } from '../support/transfers.ts';

const NEW_PIN = '739104';
const REFUSAL = buildErrorResponse(403, 'transfer_authorization_required');

async function createTwoSessions() {
  const firstSession = await createProfileWithWallet({ balanceKobo: 50_000_00 });
  return { firstSession, secondSession: await createSession(firstSession.email) };
}

function submitPin(session, transferPin) {
  return session.sendRequest('POST', '/auth/transfer-authorization', { transferPin });
}

function resetPin(session, identityNumber = IDENTITY_NUMBER) {
  return session.sendRequest('POST', '/auth/transfer-pin/reset', { identityNumber, newTransferPin: NEW_PIN });
}

function requestTransfer(session) {
  return session.sendRequest('POST', '/transfers', buildTransfer());
}

test.each([
  ['transfer', 'POST', '/transfers', buildTransfer()],
  ['add a vendor', 'POST', '/vendors', buildVendor()],
  ['change payment instructions', 'PATCH', '/profile', { paymentInstructions: { USD: 'Another account' } }],
  ['change the own account', 'PATCH', '/profile', { ownAccount: { bankCode: '058', accountNumber: '0123456789' } }],
  ['resubmit KYC', 'POST', '/wallet/kyc', buildKycRequest()],
  ['delete the profile', 'DELETE', '/profile', undefined],
])('a session that has only the e-mail code cannot %s', async (_action, method, url, body) => {
  const { secondSession } = await createTwoSessions();

  expect(await secondSession.sendRequest(method, url, body)).toMatchObject(REFUSAL);
});

test("a session that has only the e-mail code cannot change a vendor's account", async () => {
  const { firstSession, secondSession } = await createTwoSessions();
  const vendor = await createVendor(firstSession);

  expect(
    await secondSession.sendRequest('PATCH', `/vendors/${vendor.id}`, { accountNumber: '5555555555' }),
  ).toMatchObject(REFUSAL);
});

test('a session that has only the e-mail code cannot revoke the authorized session', async () => {
  const { secondSession } = await createTwoSessions();
  const { id } = (await listItems(secondSession, '/auth/sessions')).find((session) => session.isTransferAuthorized);

  expect(await secondSession.sendRequest('DELETE', `/auth/sessions/${id}`)).toMatchObject(REFUSAL);
});

test('signing out of the authorized session authorizes no other', async () => {
  const { firstSession, secondSession } = await createTwoSessions();

  await firstSession.delete('/auth/sessions/current');

  expect(await requestTransfer(secondSession)).toMatchObject(REFUSAL);
});

test('the PIN moves the authorization', async () => {
  const { firstSession, secondSession } = await createTwoSessions();

  await submitPin(secondSession, TRANSFER_PIN);

  expect([await requestTransfer(firstSession), await requestTransfer(secondSession)]).toMatchObject([
    REFUSAL,
    { status: 200 },
  ]);
});

test('moving the authorization e-mails a notice', async () => {
  const { secondSession } = await createTwoSessions();

  await submitPin(secondSession, TRANSFER_PIN);

  await expect.poll(() => mailer.listEmails(secondSession.email)[0].subject).toBe('A new phone can now make transfers');
});

test('only five of twenty concurrent guesses are compared', async () => {
  const { secondSession } = await createTwoSessions();

  const responses = await repeatConcurrently(20, () => submitPin(secondSession, '000000'));

  expect(responses.filter(({ status }) => status === 403)).toHaveLength(5);
});

test.each([
  [DAY_MS - 1, 429],
  [DAY_MS, 204],
])('%d ms after five wrong PINs the right PIN gets status %d', async (delayMs, expected) => {
  const { secondSession } = await createTwoSessions();
  await repeatConcurrently(5, () => submitPin(secondSession, '000000'));

  clock.advanceTime(delayMs);

  expect((await submitPin(secondSession, TRANSFER_PIN)).status).toBe(expected);
});

test.each([
  [TRANSFER_PIN, 403],
  [NEW_PIN, 204],
])('after a PIN change, %s gets status %d', async (transferPin, expected) => {
  const { firstSession, secondSession } = await createTwoSessions();

  await firstSession.put('/auth/transfer-pin', { transferPin: TRANSFER_PIN, newTransferPin: NEW_PIN });

  expect((await submitPin(secondSession, transferPin)).status).toBe(expected);
});

test.each([
  [DAY_MS - 1, 403],
  [DAY_MS, 200],
])('%d ms after a PIN reset a transfer gets status %d', async (delayMs, expected) => {
  const { secondSession } = await createTwoSessions();
  await resetPin(secondSession);

  clock.advanceTime(delayMs);

  expect((await requestTransfer(secondSession)).status).toBe(expected);
});

test('five wrong identity numbers lock the PIN reset', async () => {
  const { secondSession } = await createTwoSessions();

  await repeatConcurrently(5, () => resetPin(secondSession, '11111111111'));

  expect(await resetPin(secondSession)).toMatchObject(buildErrorResponse(429, 'pin_reset_locked'));
});
