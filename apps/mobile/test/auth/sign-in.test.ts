import { screen } from '@testing-library/react-native';
import { callApi, getSignInCode, listItems } from '../support/api';
import { createEmailAddress, createProfile } from '../support/builders';
import { renderApp, restartApp } from '../support/render-app';
import { requestCode, signIn } from '../support/sign-in';
import { enterText, findByLabel, findByText, pressButton, setConnected } from '../support/user';

test('a malformed address is reported under the field', async () => {
  await renderApp();
  await enterText('E-mail', 'ada.example.com');

  await pressButton('Sign in');

  expect(await findByText('Enter an e-mail address like name@example.com')).toBeVisible();
});

test('the e-mailed code starts a session named after the phone', async () => {
  const profile = await createProfile();
  await renderApp();

  await signIn(profile.email);

  expect(await listItems(profile, '/auth/sessions')).toContainEqual(
    expect.objectContaining({ deviceName: 'Test phone' }),
  );
});

test('a wrong code is refused with a way to retry', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);
  const wrongCode = (await getSignInCode(email)) === '000000' ? '111111' : '000000';

  await enterText('6-digit code', wrongCode);

  expect(await findByText('That code is wrong or has expired. Check it, or ask for a new one.')).toBeVisible();
});

test('cancelling the code step keeps the typed address', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);

  await pressButton('Use another e-mail');

  expect(await findByLabel('E-mail')).toHaveDisplayValue(email);
});

test('a sign-in without a network says so', async () => {
  const device = await renderApp();
  await setConnected(device, false);
  await enterText('E-mail', createEmailAddress());

  await pressButton('Sign in');

  expect(await findByText("We couldn't connect. Check your internet and try again.")).toBeVisible();
});

test('the session survives a restart', async () => {
  const device = await renderApp();
  await signIn(createEmailAddress());

  await restartApp(device, '/clients');

  expect(await findByText('No clients yet')).toBeVisible();
});

test('a link to a signed-in screen shows Welcome to a signed-out user', async () => {
  await renderApp({ url: '/clients' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a 401 response returns to Welcome', async () => {
  const profile = await createProfile();
  await callApi(profile, 'DELETE', '/auth/sessions/current');

  await renderApp({ profile, url: '/clients' });

  expect(await findByText(/You were signed out/)).toBeVisible();
});

test('revoking the session returns an idle app to Welcome', async () => {
  const profile = await createProfile();
  await renderApp({ profile, url: '/clients' });
  await findByText('No clients yet');

  await callApi(profile, 'DELETE', '/auth/sessions/current');

  expect(await findByText(/You were signed out/)).toBeVisible();
});
