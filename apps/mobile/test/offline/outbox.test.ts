import { DAY_MS } from '@invoicing/domain/dates';
import { screen } from '@testing-library/react-native';
import { callApi, listItems } from '../support/api';
import { createClient, createProfile, createProfileWithWallet } from '../support/builders';
import type { FakeDevice } from '../support/fake-device';
import { attachPhoto, enterItem, enterNewClient, saveExpense, startExpense } from '../support/flows';
import { renderApp, restartApp } from '../support/render-app';
import { signIn } from '../support/sign-in';
import { waitForEmptyOutbox } from '../support/storage';
import {
  chooseMenuAction,
  chooseOption,
  findByRole,
  findByText,
  openTab,
  pressButton,
  setConnected,
} from '../support/user';

async function startOffline(url = '/expenses') {
  const profile = await createProfile();
  const device = await renderApp({ profile, url });
  await setConnected(device, false);
  return { profile, device };
}

async function queueExpense(note?: string) {
  await startExpense(note);
  await saveExpense();
}

async function reconnectDevice(device: FakeDevice) {
  await setConnected(device, true);
  await waitForEmptyOutbox(device);
}

test('a draft for a new client syncs after that client', async () => {
  const { device } = await startOffline('/invoices');
  await pressButton('New invoice');
  await enterNewClient('Harbour Books');
  await enterItem(1, 'Cover', '1', '95000');
  await pressButton('Save draft');
  await findByRole('button', 'Harbour Books, Draft · saved on this phone, ₦95,000.00, Queued');

  await reconnectDevice(device);

  expect(await findByRole('button', /^Harbour Books, INV-0001/)).toBeVisible();
});

test('a queued photo survives a restart with a cleared cache directory', async () => {
  const { profile, device } = await startOffline();
  await startExpense();
  await attachPhoto(device);
  await saveExpense();
  device.files.clearCacheDirectory();
  await restartApp(device);

  await reconnectDevice(device);

  expect(await listItems(profile, '/expenses')).toMatchObject([{ images: [{ width: 60 }] }]);
});

test('a write in flight is applied once after three offline restarts', async () => {
  const profile = await createProfile();
  const device = await renderApp({ profile, url: '/expenses' });
  device.network.selectFault = ({ method }) => (method === 'POST' ? 'hang-response' : null);
  await queueExpense();
  await setConnected(device, false);
  device.network.selectFault = () => null;
  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    await restartApp(device, '/expenses');
    await findByText('Queued');
  }

  await reconnectDevice(device);

  expect(await listItems(profile, '/expenses')).toHaveLength(1);
});

test('queued writes survive a corrupt query cache', async () => {
  const consoleSpies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(console, 'warn').mockImplementation(),
  ];
  const { profile, device } = await startOffline();
  await queueExpense('First');
  await queueExpense('Second');
  await screen.unmount();
  await device.keyValueStorage.setItem(`profile:${profile.id}:query-cache`, '{"trunc');
  await renderApp({ device });

  await reconnectDevice(device);
  consoleSpies.forEach((spy) => spy.mockRestore());

  expect(await listItems(profile, '/expenses')).toMatchObject([{ note: 'Second' }, { note: 'First' }]);
});

test('queued writes survive 72 hours', async () => {
  const { profile, device } = await startOffline();
  await queueExpense('First');
  await queueExpense('Second');
  const getRealTime = Date.now;
  const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 3 * DAY_MS);
  await restartApp(device);

  await reconnectDevice(device);
  clockSpy.mockRestore();

  expect(await listItems(profile, '/expenses')).toHaveLength(2);
});

async function queueRejectedExpense() {
  const profile = await createProfile();
  const client = await createClient(profile);
  const device = await renderApp({ profile, url: '/expenses' });
  await startExpense();
  await chooseOption('Client', 'Lagoon Media');
  await setConnected(device, false);
  await saveExpense();
  await queueExpense('Later');
  await callApi(profile, 'DELETE', `/clients/${client.id}`);
  await setConnected(device, true);
  return { profile, device };
}

test('a rejected entry does not block a later one', async () => {
  await queueRejectedExpense();

  expect(await findByRole('button', /^Later.*External$/)).toBeVisible();
});

test('a rejected entry syncs once it is edited', async () => {
  await queueRejectedExpense();
  await pressButton(/^Taxi, We couldn't find this.*Not saved$/);
  await pressButton('Clear client');

  await saveExpense();

  expect(await findByRole('button', /^Taxi.*External$/)).toBeVisible();
});

test('a rejected entry can be discarded', async () => {
  const { profile, device } = await queueRejectedExpense();
  await pressButton(/Not saved$/);

  await chooseMenuAction('Discard');
  await device.dialogs.pressButton('Discard');
  await waitForEmptyOutbox(device);

  expect(await listItems(profile, '/expenses')).toMatchObject([{ note: 'Later' }]);
});

test('a full disk keeps the form open with the reason', async () => {
  const { device } = await startOffline();
  await startExpense();
  device.keyValueStorage.isFull = true;

  await pressButton('Save expense');

  expect(await findByText(/Free up some space/)).toBeVisible();
});

test('the outbox outlives a 401 until the same profile signs in', async () => {
  const { profile, device } = await startOffline();
  await queueExpense();
  await callApi(profile, 'DELETE', '/auth/sessions/current');
  await setConnected(device, true);

  await signIn(profile.email);
  await waitForEmptyOutbox(device);

  expect(await listItems(await createProfile(profile.email), '/expenses')).toHaveLength(1);
});

async function signOutWithQueuedExpense() {
  const { profile, device } = await startOffline();
  await startExpense();
  await attachPhoto(device);
  await saveExpense();
  await openTab('More');
  await pressButton('Settings');
  await pressButton('Sign out');
  return { profile, device, dialog: await device.dialogs.pressButton('Sign out') };
}

test('sign-out warns about unsynced entries', async () => {
  const { dialog } = await signOutWithQueuedExpense();

  expect(dialog.message).toContain('2 items are saved only on this phone');
});

test('a second account on the phone gets nothing of the first', async () => {
  const { profile, device } = await signOutWithQueuedExpense();
  const secondProfile = await createProfileWithWallet();
  await setConnected(device, true);

  await signIn(secondProfile.email);
  await openTab('Expenses');
  await findByText('No expenses yet');

  expect({
    storageKeys: [...device.keyValueStorage.items.keys()].filter((key) => key.includes(profile.id)),
    files: device.files.listDurableCopies(),
    uploads: device.network.requests.filter(({ method, path }) => method === 'POST' && !path.startsWith('/auth')),
  }).toEqual({ storageKeys: [], files: [], uploads: [] });
});
