import { createClient, createProfile, createProject } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  chooseMenuAction,
  chooseOption,
  enterText,
  findByRole,
  findByText,
  pressButton,
  waitForTextRemoval,
} from '../support/user';

test('a new project appears in the list with its client', async () => {
  const profile = await createProfile();
  await createClient(profile, { name: 'Delta Foods' });
  await renderApp({ profile, url: '/projects' });
  await pressButton('New project');
  await chooseOption('Client', 'Delta Foods');
  await enterText('Project name', 'Menu design');

  await pressButton('Save project');

  expect(await findByRole('button', 'Menu design, Delta Foods, Active')).toBeVisible();
});

test('a client created in the sheet becomes the selection', async () => {
  await renderApp({ profile: await createProfile(), url: '/projects/new' });
  await pressButton('Client');
  await pressButton('New client');
  await enterText('Name', 'Delta Foods');

  await pressButton('Save client');

  await waitForTextRemoval('Save client');
  expect(await findByRole('button', 'Client')).toHaveAccessibilityValue({ text: 'Delta Foods' });
});

test("the client filter hides other clients' projects", async () => {
  const profile = await createProfile();
  const client = await createClient(profile, { name: 'Delta Foods' });
  await createProject(profile, { name: 'Menu design', clientId: client.id });
  await createProject(profile, { name: 'Annual report' });
  await renderApp({ profile, url: '/projects' });
  await findByText('Annual report');

  await chooseOption('Client', 'Delta Foods');

  await waitForTextRemoval('Annual report');
  expect(await findByText('Menu design')).toBeVisible();
});

test('a renamed project shows its new name', async () => {
  const profile = await createProfile();
  const project = await createProject(profile);
  await renderApp({ profile, url: `/projects/${project.id}` });
  await chooseMenuAction('Rename');
  await enterText('Project name', 'Brand refresh');

  await pressButton('Save changes');

  expect(await findByRole('heading', 'Brand refresh')).toBeVisible();
});

test('closing a project changes its badge', async () => {
  const profile = await createProfile();
  const project = await createProject(profile);
  await renderApp({ profile, url: `/projects/${project.id}` });

  await chooseMenuAction('Close project');

  expect(await findByText('Closed')).toBeVisible();
});

test('a deleted project leaves the list', async () => {
  const profile = await createProfile();
  await createProject(profile, { name: 'Menu design' });
  const device = await renderApp({ profile, url: '/projects' });
  await pressButton(/Menu design/);
  await chooseMenuAction('Delete');

  await device.dialogs.pressButton('Delete');

  expect(await findByText('No projects yet')).toBeVisible();
});
