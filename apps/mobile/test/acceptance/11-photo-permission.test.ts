import { listItems } from '../support/api';
import { createProfile } from '../support/builders';
import { saveExpense, startExpense } from '../support/flows';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user';

test('with photo access denied, the expense saves after a prompt that opens Settings', async () => {
  const profile = await createProfile();
  const device = await renderApp({ profile, url: '/expenses' });
  device.images.permission = 'denied';
  await startExpense();

  await pressButton('Photos');
  await pressButton('Open Settings');
  await saveExpense();

  expect(device.images.openSettingsCount).toBe(1);
  expect(await listItems(profile, '/expenses')).toMatchObject([{ note: 'Taxi', images: [] }]);
});
