import { waitFor } from '@testing-library/react-native';
import { callDevConsole, getBalanceKobo, listItems } from '../support/api';
import { createProfile, createProfileWithVendor, TRANSFER_PIN } from '../support/builders';
import type { FakeDevice } from '../support/fake-device';
import type { NetworkFault } from '../support/fakes/fake-network';
import { enterBankAccount, payVendor } from '../support/flows';
import { renderApp, restartApp } from '../support/render-app';
import { enterText, findByRole, findByText, pressButton } from '../support/user';

function failTransferRequests(device: FakeDevice, fault: NetworkFault | null) {
  device.network.selectFault = ({ method, path }) => (method === 'POST' && path === '/transfers' ? fault : null);
}

test('a transfer to an unsaved account shows the resolved name', async () => {
  await renderApp({ profile: await createProfileWithVendor(), url: '/transfers/new' });
  await pressButton('Any bank account');

  await enterBankAccount('123 456 7890');

  expect(await findByText('EKO PRINTS LTD')).toBeVisible();
});

test('an account that does not exist is reported', async () => {
  await renderApp({ profile: await createProfile(), url: '/vendors/new' });

  await enterBankAccount('0000000000');

  expect(await findByText(/We couldn't find that account/)).toBeVisible();
});

test('a pending result turns successful by itself', async () => {
  const profile = await createProfileWithVendor('0123450002');
  await renderApp({ profile });
  await payVendor();
  await findByText('Pending');
  const [{ id }] = await listItems(profile, '/wallet/transactions');

  await waitFor(() => callDevConsole('POST', `/bank/transfers/${id}/events`, { status: 'success' }));

  expect(await findByText('Successful')).toBeVisible();
});

test('a successful transfer is shared as a PDF', async () => {
  const device = await renderApp({ profile: await createProfileWithVendor() });
  await payVendor();

  await pressButton('Share proof');

  await waitFor(() => expect(device.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
});

test('cancelled biometrics send nothing', async () => {
  const profile = await createProfileWithVendor();
  const device = await renderApp({ profile });
  device.deviceAuthentication.result = 'cancelled';

  await payVendor();
  await findByText(/Confirm with your fingerprint/);

  expect(await getBalanceKobo(profile)).toBe(50_000_00);
});

test('a phone without a screen lock asks for the PIN', async () => {
  const device = await renderApp({ profile: await createProfileWithVendor() });
  device.deviceAuthentication.result = 'unavailable';
  await payVendor();

  await enterText('Transfer PIN', TRANSFER_PIN);

  expect(await findByText('Successful')).toBeVisible();
});

test('a new phone transfers once its second PIN entry is right', async () => {
  const { email } = await createProfileWithVendor();
  await renderApp({ profile: await createProfile(email) });
  await payVendor();
  await enterText('Transfer PIN', '000000');
  await findByText(/That PIN isn't right/);

  await enterText('Transfer PIN', TRANSFER_PIN);

  expect(await findByText('Successful')).toBeVisible();
});

test('a transfer whose response was lost finds its result', async () => {
  const device = await renderApp({ profile: await createProfileWithVendor() });
  failTransferRequests(device, 'drop-response');

  await payVendor();

  expect(await findByText('Successful')).toBeVisible();
});

test('a restart during a transfer opens its result', async () => {
  const profile = await createProfileWithVendor();
  const device = await renderApp({ profile });
  failTransferRequests(device, 'hang-response');
  await payVendor();
  await waitFor(async () => expect(await getBalanceKobo(profile)).toBe(29_925_00));

  await restartApp(device);

  expect(await findByText('Successful')).toBeVisible();
});

test('a transfer that never arrived is sent only when the user retries', async () => {
  const profile = await createProfileWithVendor();
  const device = await renderApp({ profile });
  failTransferRequests(device, 'drop-request');
  await payVendor();
  await findByText('Not confirmed');
  failTransferRequests(device, null);
  await restartApp(device);
  await findByRole('button', 'Try again');
  const balanceBeforeRetryKobo = await getBalanceKobo(profile);

  await pressButton('Try again');
  await findByText('Successful');

  expect([balanceBeforeRetryKobo, await getBalanceKobo(profile)]).toEqual([50_000_00, 29_925_00]);
});

test('"Pay myself" records no expense', async () => {
  const profile = await createProfileWithVendor();
  await renderApp({ profile, url: '/transfers/new' });
  await pressButton('Pay myself, Add your own account');
  await enterBankAccount('9034418820');
  await pressButton('Save');
  await pressButton(/^Pay myself, GTBank/);
  await enterText('Amount', '5000');
  await pressButton('Continue');

  await pressButton('Send ₦5,000');
  await findByText('Successful');

  expect(await listItems(profile, '/expenses')).toEqual([]);
});
