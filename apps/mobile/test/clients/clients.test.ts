import { callApi, listItems } from '../support/api';
import { createClient, createDraftInvoice, createProfile } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  chooseMenuAction,
  enterText,
  findByLabel,
  findByRole,
  findByText,
  openTab,
  pressButton,
  pressOption,
  waitForTextRemoval,
} from '../support/user';

test('a new client appears in the list', async () => {
  await renderApp({ profile: await createProfile() });
  await openTab('More');
  await pressButton('Clients');
  await pressButton('Add your first client');
  await enterText('Name', 'Delta Foods');
  await enterText('E-mail', 'pay@delta.example');

  await pressButton('Save client');

  expect(await findByRole('button', 'Delta Foods, pay@delta.example')).toBeVisible();
});

test('a client needs a name', async () => {
  await renderApp({ profile: await createProfile(), url: '/clients/new' });

  await pressButton('Save client');

  expect(await findByText('Enter a name')).toBeVisible();
});

test('declining to discard a form keeps its input', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/clients/new' });
  await enterText('Name', 'Delta Foods');
  await pressButton('Close');

  await device.dialogs.pressButton('Keep editing');

  expect(await findByLabel('Name')).toHaveDisplayValue('Delta Foods');
});

test('discarding a form closes it', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/clients' });
  await pressButton('New client');
  await enterText('Name', 'Delta Foods');
  await pressButton('Close');

  await device.dialogs.pressButton('Discard');

  expect(await findByText('No clients yet')).toBeVisible();
});

test('an edit shows on the client screen', async () => {
  const profile = await createProfile();
  const client = await createClient(profile);
  await renderApp({ profile, url: `/clients/${client.id}` });
  await chooseMenuAction('Edit');
  await enterText('Name', 'Lagoon Films');

  await pressButton('Save changes');

  expect(await findByRole('heading', 'Lagoon Films')).toBeVisible();
});

test('a search hides the other clients', async () => {
  const profile = await createProfile();
  await createClient(profile, { name: 'Delta Foods' });
  await createClient(profile, { name: 'Zuma Travel' });
  await renderApp({ profile, url: '/clients' });
  await findByText('Delta Foods');

  await enterText('Search clients', 'zuma');

  await waitForTextRemoval('Delta Foods');
  expect(await findByText('Zuma Travel')).toBeVisible();
});

test('an archived client moves to the Archived filter', async () => {
  const profile = await createProfile();
  await createClient(profile, { name: 'Delta Foods' });
  await renderApp({ profile, url: '/clients' });
  await pressOption('Archived');
  await findByText('No archived clients');
  const [client] = await listItems(profile, '/clients');

  await callApi(profile, 'PATCH', `/clients/${client.id}`, { isArchived: true });

  expect(await findByText('Delta Foods')).toBeVisible();
});

test('archiving a client marks it on its screen', async () => {
  const profile = await createProfile();
  const client = await createClient(profile);
  await renderApp({ profile, url: `/clients/${client.id}` });

  await chooseMenuAction('Archive');

  expect(await findByText('Archived')).toBeVisible();
});

test('a deleted client leaves the list', async () => {
  const profile = await createProfile();
  await createClient(profile, { name: 'Delta Foods' });
  const device = await renderApp({ profile, url: '/clients' });
  await pressButton(/Delta Foods/);
  await chooseMenuAction('Delete');

  await device.dialogs.pressButton('Delete');

  expect(await findByText('No clients yet')).toBeVisible();
});

test('deleting a client that has an invoice suggests archiving', async () => {
  const profile = await createProfile();
  const { clientId } = await createDraftInvoice(profile);
  const device = await renderApp({ profile, url: `/clients/${clientId}` });
  await chooseMenuAction('Delete');

  await device.dialogs.pressButton('Delete');

  expect(await findByText(/You can archive them instead/)).toBeVisible();
});
