import { listItems } from '../support/api';
import { createProfile } from '../support/builders';
import { renderApp } from '../support/render-app';
import { findByText, pressButton } from '../support/user';

async function chooseFile(content: string) {
  const profile = await createProfile();
  const device = await renderApp({ profile, url: '/imports/new' });
  device.files.setDocumentToPick('expenses.csv', 'text/csv', content);
  await pressButton('Choose a file');
  return profile;
}

test('a preview writes nothing', async () => {
  const profile = await chooseFile('Date,Amount\n05/03/2026,3000');

  await findByText('5 March 2026 · Other');

  expect(await listItems(profile, '/expenses')).toEqual([]);
});

test('confirming the preview imports the file', async () => {
  const profile = await chooseFile('Date,Amount\n05/03/2026,3000');

  await pressButton('Import 1 expense');
  await findByText('1 expense imported');

  expect(await listItems(profile, '/expenses')).toMatchObject([{ amountMinor: 3_000_00 }]);
});

test('an error names its row with its cause', async () => {
  await chooseFile('Date,Amount\n31/02/2026,3000');

  expect(await findByText('Row 2')).toBeVisible();
  expect(await findByText(/Date "31\/02\/2026" is not a date/)).toBeVisible();
});
