import { DAY_MS, MINUTE_MS } from '@invoicing/domain/dates';
import { expect, test } from 'vitest';
import { deleteExpiredCredentials } from '../../src/features/auth/delete-expired-credentials.ts';
import { anonymousApiClient } from '../support/api-client.ts';
import { subscribeToEvents } from '../support/events.ts';
import { buildErrorResponse, repeatConcurrently } from '../support/http-client.ts';
import { createProfile, generateEmail, requestSignInCode } from '../support/profiles.ts';
import { clock, database, dependencies, mailer, serverUrl } from '../support/test-server.ts';

function submitCode(email, code) {
  return anonymousApiClient.sendRequest('POST', '/auth/sessions', { email, code });
}

async function submitWrongCodes(email, attemptCount) {
  const code = await requestSignInCode(email);
  await repeatConcurrently(attemptCount, () => submitCode(email, code === '000000' ? '111111' : '000000'));
  return code;
}

test('an address in another letter case reaches the same profile', async () => {
  const profile = await createProfile();

  const response = await submitCode(` ${profile.email.toUpperCase()} `, await requestSignInCode(profile.email));

  expect(response.body.profile.id).toBe(profile.id);
});

test('a code submitted concurrently works once', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(email);

  const responses = await repeatConcurrently(3, () => submitCode(email, code));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('a code expires after 10 minutes', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(email);

  clock.advanceTime(10 * MINUTE_MS);

  expect(await submitCode(email, code)).toMatchObject(buildErrorResponse(401, 'invalid_sign_in_code'));
});

test.each([
  [4, 200],
  [5, 401],
])('after %d wrong attempts the right code gets status %d', async (attemptCount, expected) => {
  const email = generateEmail();
  const code = await submitWrongCodes(email, attemptCount);

  expect((await submitCode(email, code)).status).toBe(expected);
});

test('ten failures in a day lock the address despite a new code', async () => {
  const email = generateEmail();
  await submitWrongCodes(email, 10);

  expect(await submitCode(email, await requestSignInCode(email))).toMatchObject(
    buildErrorResponse(429, 'sign_in_locked'),
  );
});

test('a lockout ends no session', async () => {
  const profile = await createProfile();

  await submitWrongCodes(profile.email, 11);

  expect((await profile.sendRequest('GET', '/profile')).status).toBe(200);
});

test('an address gets five codes in 15 minutes', async () => {
  const email = generateEmail();

  await repeatConcurrently(8, () => anonymousApiClient.sendRequest('POST', '/auth/codes', { email }));

  expect(mailer.listEmails(email)).toHaveLength(5);
});

test('a session expires after 30 idle days', async () => {
  const profile = await createProfile();

  clock.advanceTime(30 * DAY_MS);

  expect(await profile.sendRequest('GET', '/profile')).toMatchObject(buildErrorResponse(401, 'unauthenticated'));
});

test('the cleanup deletes an expired session', async () => {
  const profile = await createProfile();
  clock.advanceTime(30 * DAY_MS);

  await deleteExpiredCredentials(dependencies);

  expect(await database.selectFrom('sessions').select('id').where('profileId', '=', profile.id).execute()).toEqual([]);
});

test('revoking a session closes its WebSocket', async () => {
  const profile = await createProfile();
  const { closeCodes } = await subscribeToEvents(serverUrl, profile.token);

  await profile.delete('/auth/sessions/current');

  await expect.poll(() => closeCodes).toEqual([4401]);
});
