import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createProfile } from '../support/builders';
import { enterItem, enterNewClient } from '../support/flows';
import { renderApp } from '../support/render-app';
import { chooseDate, findByLabel, pressButton, pressOption } from '../support/user';

/** Rates are shared by every test, and no other test uses this date. */
const RATE_DATE = '2024-03-15';

function importRates(fileName: string) {
  const scriptPath = path.join(__dirname, '../../../server/src/cli/import-fx-rates.ts');
  execFileSync(process.execPath, [scriptPath, path.join(__dirname, fileName)], {
    env: { DATABASE_URL: process.env.TEST_DATABASE_URL },
  });
}

test('a $400 payment at ₦1,500 is reported as ₦600,000', async () => {
  importRates('09-rates.json');
  await renderApp({ profile: await createProfile(), url: '/invoices/new' });
  await enterNewClient('Northwind Labs');
  await pressOption('USD');
  await enterItem(1, 'Interface design', '1', '400');
  await chooseDate('Issue date', RATE_DATE);
  await pressButton('Save draft');
  await pressButton('Share link');

  await pressButton('Mark paid');
  await chooseDate('Date received', RATE_DATE);
  await pressButton('Save payment');
  await pressButton('Client, Northwind Labs');

  expect(await findByLabel('Paid, ₦600,000.00')).toBeVisible();
});
