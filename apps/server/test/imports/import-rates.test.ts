import { expect, test } from 'vitest';
import { importRateFile } from '../../src/features/fx-rates/import-rate-file.ts';
import { loadBundledRates } from '../../src/features/fx-rates/load-bundled-rates.ts';
import { listItems } from '../support/http-client.ts';
import { createProfile } from '../support/profiles.ts';
import { database } from '../support/test-server.ts';
import { buildWorkbook } from '../support/workbook.ts';

const HEADER = ['Currency', 'Date', 'Buying Rate', 'Central Rate', 'Selling Rate'];

function buildCsv(rows) {
  return Buffer.from([HEADER, ...rows].map((cells) => cells.join(',')).join('\n'));
}

function importJson(json) {
  return importRateFile(database, 'rates.json', Buffer.from(JSON.stringify(json)));
}

async function getRates(date) {
  return (await listItems(await createProfile(), '/fx-rates')).find((table) => table.date === date)?.rates;
}

test.each([
  ['rates.csv', '2027-01-04', buildCsv],
  ['rates.xlsx', '2027-01-05', (rows) => buildWorkbook([HEADER, ...rows])],
])('%s from the Central Bank becomes per-dollar rates', async (fileName, date, buildFile) => {
  const content = buildFile([
    ['US DOLLAR ', date, 1499, 1500, 1501],
    ['EURO', date, 1, 1650, 1],
    ['POUNDS STERLING', date, 1, 2000, 1],
    ['YEN', date, 1, 9, 1],
  ]);

  await importRateFile(database, fileName, content);

  expect(await getRates(date)).toEqual({ NGN: '1500', EUR: '0.909090909091', GBP: '0.75' });
});

test('conflicting duplicates are skipped with a warning', async () => {
  const content = buildCsv([
    ['US DOLLAR', '2027-01-06', 1, 1500, 1],
    ['US DOLLAR', '2027-01-06', 1, 1501, 1],
  ]);

  expect(await importRateFile(database, 'rates.csv', content)).toEqual({
    rateCount: 0,
    warnings: ['Skipped USD on 2027-01-06: conflicting rates 1500 and 1501'],
  });
});

test('an unreadable rate names its row', async () => {
  await expect(importRateFile(database, 'rates.csv', buildCsv([['EURO', '2027-01-06', 1, 'n/a', 1]]))).rejects.toThrow(
    'Row 2: Central Rate "n/a"',
  );
});

test('the bundled table does not overwrite an imported rate', async () => {
  await importJson({ date: '2026-12-24', base: 'USD', rates: { NGN: 1400.5 } });

  await loadBundledRates(database);

  expect((await getRates('2026-12-24')).NGN).toBe('1400.5');
});

test('a rate of zero is refused', async () => {
  await expect(importJson([{ date: '2027-01-06', base: 'USD', rates: { NGN: 0 } }])).rejects.toThrow('0.rates.NGN');
});
