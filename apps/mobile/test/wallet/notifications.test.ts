import { waitFor } from '@testing-library/react-native';
import { listItems } from '../support/api';
import { createProfileWithWallet } from '../support/builders';
import { createFakeDevice } from '../support/fake-device';
import { renderApp } from '../support/render-app';
import { findByText, pressButton, waitForTextRemoval } from '../support/user';

const REGISTRATION = { method: 'PUT', path: '/push-token' };

test('turning alerts on registers the push token', async () => {
  const device = await renderApp({ profile: await createProfileWithWallet(), url: '/wallet' });

  await pressButton('Turn on alerts');

  await waitFor(() => expect(device.network.requests).toContainEqual(REGISTRATION));
});

test('refusing the system prompt registers no push token', async () => {
  const device = await renderApp({ profile: await createProfileWithWallet(), url: '/wallet' });
  device.notifications.promptResult = 'denied';

  await pressButton('Turn on alerts');
  await waitForTextRemoval("Know when you're paid");

  expect(device.network.requests).not.toContainEqual(REGISTRATION);
});

test('the notification that launches the app opens its record', async () => {
  const profile = await createProfileWithWallet({ balanceKobo: 5_000_00 });
  const [credit] = await listItems(profile, '/wallet/transactions');
  const device = createFakeDevice();
  device.notifications.tapNotification({ path: `/credits/${credit.id}` });

  await renderApp({ profile, device });

  expect(await findByText('From CHIDI OKAFOR')).toBeVisible();
});
