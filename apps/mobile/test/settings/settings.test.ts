import { waitFor } from '@testing-library/react-native';
import { callApi } from '../support/api';
import { createProfile, createProfileWithWallet, getDate, submitKyc, TRANSFER_PIN } from '../support/builders';
import { renderApp, restartApp } from '../support/render-app';
import { chooseOption, enterText, findByRole, findByText, pressButton, pressOption } from '../support/user';

test('new invoice defaults show in Settings', async () => {
  await renderApp({ profile: await createProfile(), url: '/settings' });
  await pressButton(/^Invoice defaults/);
  await pressOption('USD');
  await enterText('Number prefix', 'KS');
  await enterText('Next number', '120');

  await pressButton('Save');

  expect(await findByText('USD · next is KS-0120')).toBeVisible();
});

test('a new invoice starts in the default currency', async () => {
  const profile = await createProfile();
  await callApi(profile, 'PATCH', '/profile', { defaultCurrency: 'GBP' });

  await renderApp({ profile, url: '/invoices/new' });

  expect(await findByRole('radio', 'GBP', { checked: true })).toBeVisible();
});

test('the business name can be changed', async () => {
  await renderApp({ profile: await createProfile(), url: '/settings' });
  await pressButton(/^Business details/);
  await enterText('Business name', 'Ada Designs');

  await pressButton('Save');

  expect(await findByText('Ada Designs')).toBeVisible();
});

test('payment instructions need the PIN on a new phone', async () => {
  const { email } = await createProfileWithWallet();
  await renderApp({ profile: await createProfile(email), url: '/settings' });
  await pressButton(/^Payment instructions/);
  await enterText('For invoices in USD', 'Dollar account 123');
  await pressButton('Save');

  await enterText('Transfer PIN', TRANSFER_PIN);

  expect(await findByRole('button', 'Payment instructions, USD')).toBeVisible();
});

test('Tax opens on the selected tax year', async () => {
  const previousYear = String(Number(getDate().slice(0, 4)) - 1);
  const device = await renderApp({ profile: await createProfile(), url: '/settings' });
  await chooseOption(/^Tax year/, previousYear);
  await findByRole('button', `Tax year, ${previousYear}`);

  await restartApp(device, '/tax');

  expect(await findByText(previousYear)).toBeVisible();
});

test.each([
  ['Change transfer PIN', 'Current PIN', TRANSFER_PIN, 'Change PIN'],
  ['Forgot your PIN?', 'BVN or NIN', '22233340002', 'Reset PIN'],
])('"%s" sets a new PIN', async (rowName, secretLabel, secret, buttonName) => {
  const profile = await createProfile();
  await submitKyc(profile, { identityNumber: '22233340002' });
  await renderApp({ profile, url: '/settings' });
  await pressButton(rowName);
  await enterText(secretLabel, secret);
  await enterText('New PIN', '739104');
  await enterText('New PIN again', '739104');

  await pressButton(buttonName);
  await findByText('Signed-in phones');

  await expect(
    callApi(profile, 'POST', '/auth/transfer-authorization', { transferPin: '739104' }),
  ).resolves.toBeUndefined();
});

test('another phone can be signed out', async () => {
  const otherSession = await createProfile();
  const device = await renderApp({ profile: await createProfile(otherSession.email), url: '/settings/sessions' });

  await pressButton('Sign out Unknown phone');
  await device.dialogs.pressButton('Sign out');

  await waitFor(() => expect(callApi(otherSession, 'GET', '/profile')).rejects.toThrow('401'));
});

test('deleting the account names the remainder before it returns to Welcome', async () => {
  const device = await renderApp({
    profile: await createProfileWithWallet({ balanceKobo: 45_50 }),
    url: '/settings/delete-account',
  });
  await pressButton('Delete my account');

  const { message } = await device.dialogs.pressButton('Delete');
  await findByRole('button', 'Sign in');

  expect(message).toContain('₦45.50');
});
