import { expect, test } from 'vitest';
import { buildUpload } from '../support/expenses.ts';
import { listItems } from '../support/http-client.ts';
import { createProfile } from '../support/profiles.ts';
import { buildWorkbook } from '../support/workbook.ts';

const HEADER = 'Date,Amount,Category,Note';
const CLEAN_FILE = `${HEADER}\n05/03/2026,1250000.50,software,Laptop\n27/03/2026,3000,transport,Taxi\n`;
const CLEAN_EXPENSES = [
  { date: '2026-03-27', amountMinor: 300_000, currency: 'NGN', category: 'transport', note: 'Taxi' },
  { date: '2026-03-05', amountMinor: 125_000_050, currency: 'NGN', category: 'software', note: 'Laptop' },
];

function importFile(profile, content, target = 'expenses') {
  return profile.post(`/imports/${target}`, buildUpload(content));
}

test.each([
  ['a clean file', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['a title above a header with semicolons', `Expenses, 2026\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,\n')],
  ['a repeated header', `${CLEAN_FILE}${HEADER}`],
  [
    'other letter case',
    CLEAN_FILE.replace(HEADER, ' DATE ,amount,CATEGORY,Description').replace('software', 'SOFTWARE'),
  ],
  ['month names', CLEAN_FILE.replace('05/03/2026', '5 Mar 2026')],
  ['formatted amounts', CLEAN_FILE.replace('1250000.50', '"₦1,250,000.5"').replace('3000', '" 3,000 "')],
  [
    'a workbook',
    buildWorkbook([
      ['My expenses'],
      HEADER.split(','),
      [new Date('2026-03-05'), 1250000.5000000002, 'software', 'Laptop'],
      ['27/03/2026', 3000, 'transport', 'Taxi'],
    ]),
  ],
])('%s imports the same expenses', async (_description, content) => {
  const profile = await createProfile();

  await importFile(profile, content);

  expect(await listItems(profile, '/expenses')).toMatchObject(CLEAN_EXPENSES);
});

test.each([
  ['31/02/2026,5,other,', 'invalid_date'],
  ['03/27/2026,5,other,', 'invalid_date'],
  [',5,other,', 'missing_value'],
  ['05/03/2026,"12,50",other,', 'invalid_amount'],
  ['05/03/2026,-5,other,', 'invalid_amount'],
  ['05/03/2026,0,other,', 'invalid_amount'],
  ['05/03/2026,1.250,other,', 'too_many_decimals'],
  ['05/03/2026,$9000000000,other,', 'amount_too_large'],
  ['05/03/2026,1,250,other,', 'extra_cells'],
  ['05/03/2026,5,other,"Open', 'unbalanced_quotes'],
])('the row %s stops the whole import as %s', async (row, code) => {
  const profile = await createProfile();

  const result = await importFile(profile, CLEAN_FILE + row);

  expect([result.errors, await listItems(profile, '/expenses')]).toMatchObject([[{ rowNumber: 4, code }], []]);
});

test.each([
  ['Date,Note\n05/03/2026,Taxi', 'missing_column'],
  ['Date,Amount,Amount\n05/03/2026,1,2', 'duplicate_column'],
  ['Date,Amount,Currency\n05/03/2026,$5,EUR', 'conflicting_currency'],
  ['Date,Amount,Currency\n05/03/2026,5,CAD', 'invalid_currency'],
])('the file %j is refused as %s', async (content, code) => {
  expect((await importFile(await createProfile(), content)).errors).toMatchObject([{ code }]);
});

test.each([
  'Date,Amount,Currency\n30/01/2026,100,usd',
  'Date,Amount\n30/01/2026,$100',
  'Date,Amount ($)\n30/01/2026,100',
])('the file %j is income in dollars', async (content) => {
  const profile = await createProfile();

  await importFile(profile, content, 'incomes');

  expect(await listItems(profile, '/incomes')).toMatchObject([{ currency: 'USD', amountNgnKobo: 138_605_32 }]);
});

test('an unknown category becomes "other"', async () => {
  const profile = await createProfile();

  await importFile(profile, `${HEADER}\n05/03/2026,5,Snacks,`);

  expect(await listItems(profile, '/expenses')).toMatchObject([{ category: 'other' }]);
});

test('a dry run writes nothing', async () => {
  const profile = await createProfile();

  const { importedCount } = await importFile(profile, CLEAN_FILE, 'expenses?dryRun=true');

  expect([importedCount, await listItems(profile, '/expenses')]).toEqual([2, []]);
});

test('the same file again adds nothing', async () => {
  const profile = await createProfile();
  await importFile(profile, CLEAN_FILE);

  expect(await importFile(profile, CLEAN_FILE)).toMatchObject({ importedCount: 0, duplicateCount: 2 });
});

test('two equal rows are two records', async () => {
  const profile = await createProfile();

  await importFile(profile, `${HEADER}\n${'05/03/2026,5,other,Bus\n'.repeat(2)}`);

  expect(await listItems(profile, '/expenses')).toHaveLength(2);
});

test('a client is imported with a phone number that lost its leading zero', async () => {
  const profile = await createProfile();

  await importFile(
    profile,
    buildWorkbook([
      ['Name', 'E-mail', 'Phone'],
      ['Ẹ̀bùn Stores', 'Pay@Ebun.example', 8031234567],
    ]),
    'clients',
  );

  expect(await listItems(profile, '/clients')).toMatchObject([
    { name: 'Ẹ̀bùn Stores', email: 'pay@ebun.example', phone: '+2348031234567' },
  ]);
});

test('20,000 rows import', async () => {
  expect(
    (await importFile(await createProfile(), `Date,Amount\n${'05/03/2026,5\n'.repeat(20_000)}`)).importedCount,
  ).toBe(20_000);
});

test.each([
  ['20,001 rows', `Date,Amount\n${'05/03/2026,5\n'.repeat(20_001)}`, 'import_too_large'],
  ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'import_too_large'],
  ['a workbook that expands to 40 MB', buildWorkbook([], ' '.repeat(40_000_000)), 'import_too_large'],
  [
    'a workbook with one distant cell',
    buildWorkbook([], '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'import_too_large',
  ],
  ['a truncated workbook', buildWorkbook([['Date']]).subarray(0, 200), 'unreadable_file'],
  ['Windows-1252 text', Buffer.from('Date,Amount,Note\n05/03/2026,5,Café', 'latin1'), 'unsupported_encoding'],
])('%s is refused', async (_description, content, code) => {
  await expect(importFile(await createProfile(), content)).rejects.toThrow(code);
});
