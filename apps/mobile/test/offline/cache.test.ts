import { screen, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../src/api/query-client';
import { persistQueryCache, QUERY_CACHE_KEY } from '../../src/offline/persist-query-cache';
import { listItems } from '../support/api';
import { createProfile, createSentInvoice } from '../support/builders';
import { createFakeStorage } from '../support/fakes/fake-storage';
import { renderApp, restartApp } from '../support/render-app';
import { waitForCachedText } from '../support/storage';
import { findByText, openTab, pressButton, setConnected } from '../support/user';

async function openCachedInvoices() {
  const profile = await createProfile();
  await createSentInvoice(profile);
  const device = await renderApp({ profile, url: '/invoices' });
  await waitForCachedText(device, 'Lagoon Media');
  return { profile, device };
}

test('a cold start without a network shows the last data under the banner', async () => {
  const { device } = await openCachedInvoices();
  await setConnected(device, false);

  await restartApp(device, '/invoices');

  expect(await findByText(/^Offline · showing saved data/)).toBeVisible();
  expect(await findByText('Lagoon Media')).toBeVisible();
});

test('a request that hangs counts as offline', async () => {
  const { device } = await openCachedInvoices();
  device.requestTimeoutMs = 300;
  device.network.selectFault = () => 'hang-request';

  await restartApp(device, '/invoices');

  expect(await findByText(/^Offline · showing saved data/)).toBeVisible();
});

test('a change made while the app was in the background shows on its return', async () => {
  const { profile, device } = await openCachedInvoices();
  device.appState.setInForeground(false);
  await createSentInvoice(profile);

  device.appState.setInForeground(true);

  expect(await findByText(/^INV-0002/)).toBeVisible();
});

test('live updates resume after the WebSocket drops', async () => {
  const { profile, device } = await openCachedInvoices();
  device.network.closeWebSockets();

  await createSentInvoice(profile);

  expect(await findByText(/^INV-0002/)).toBeVisible();
});

test('a screen that crashes on its cached data recovers with a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { profile, device } = await openCachedInvoices();
  await screen.unmount();
  const cacheKey = `profile:${profile.id}:query-cache`;
  await device.keyValueStorage.setItem(
    cacheKey,
    device.keyValueStorage.items.get(cacheKey).replaceAll('12900000', '0.5'),
  );
  await renderApp({ device, url: '/invoices' });
  await findByText('Something went wrong');

  await pressButton('Try again');
  await openTab('Invoices');
  consoleError.mockRestore();

  expect(await findByText('₦129,000.00')).toBeVisible();
});

test('with 5,000 invoices loaded, no storage key exceeds 1 MB', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);
  const [summary] = await listItems(profile, '/invoices');
  const storage = createFakeStorage();
  const queryClient = createQueryClient();
  for (let index = 0; index < 5000; index += 1) {
    queryClient.setQueryData(['/invoices/:id', index], invoice);
  }
  const stopPersisting = await persistQueryCache(queryClient, storage, '1.0.0');

  queryClient.setQueryData(['/invoices'], {
    pages: Array(100).fill({ items: Array(50).fill(summary), nextCursor: '1' }),
    pageParams: Array(100).fill('1'),
  });
  await waitFor(() => expect(storage.items.get(QUERY_CACHE_KEY)?.includes('nextCursor')).toBe(true));
  stopPersisting();

  expect(Math.max(...[...storage.items.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
});
