import { MAX_AMOUNT_MINOR } from '@invoicing/domain/money';
import { expect, test } from 'vitest';
import { createClient, createProject } from '../support/clients.ts';
import { createExpense } from '../support/expenses.ts';
import { importRates } from '../support/fx-rates.ts';
import { listItems } from '../support/http-client.ts';
import { createProfile } from '../support/profiles.ts';
import { createVendor } from '../support/transfers.ts';

test('a repeated create returns the first expense', async () => {
  const profile = await createProfile();
  const expense = await createExpense(profile);

  expect(await createExpense(profile, { id: expense.id, amountMinor: 1 })).toEqual(expense);
});

test.each([
  [{ note: 'Edited' }, 15_000_00],
  [{ amountMinor: 20_00 }, 30_000_00],
  [{ date: '2027-01-08' }, 14_000_00],
])('after a new rate is imported, the edit %o values the expense at %d kobo', async (changes, expected) => {
  await importRates({ NGN: '1500' });
  const profile = await createProfile();
  const expense = await createExpense(profile, { currency: 'USD', amountMinor: 10_00 });
  await importRates({ NGN: '1400' });

  expect((await profile.patch(`/expenses/${expense.id}`, changes)).amountNgnKobo).toBe(expected);
});

test('a date without a rate is flagged', async () => {
  expect(await createExpense(await createProfile(), { currency: 'GBP', amountMinor: 100_00 })).toMatchObject({
    amountNgnKobo: 178_643_24,
    fxRateDate: '2026-12-24',
    isRateEstimated: true,
  });
});

test('a naira value above the limit is refused', async () => {
  await expect(
    createExpense(await createProfile(), { currency: 'GBP', amountMinor: MAX_AMOUNT_MINOR }),
  ).rejects.toThrow('amount_too_large');
});

test("a project's expense counts for the project's client", async () => {
  const profile = await createProfile();
  const project = await createProject(profile);

  await createExpense(profile, { projectId: project.id });

  expect((await profile.get(`/clients/${project.clientId}`)).totals.spentNgnKobo).toBe(20_000_00);
});

test("another client's project is refused", async () => {
  const profile = await createProfile();
  const [project, client] = [await createProject(profile), await createClient(profile)];

  await expect(createExpense(profile, { projectId: project.id, clientId: client.id })).rejects.toThrow(
    'This project belongs to another client',
  );
});

test('deleting a client keeps its expenses', async () => {
  const profile = await createProfile();
  const project = await createProject(profile);
  await createExpense(profile, { projectId: project.id });

  await profile.delete(`/clients/${project.clientId}`);

  expect(await listItems(profile, '/expenses')).toMatchObject([{ clientId: null, projectId: null }]);
});

test.each(['category=rent', 'toDate=2026-12-31'])('the filter %s selects its expenses', async (query) => {
  const profile = await createProfile();
  await createExpense(profile);
  const expected = await createExpense(profile, { category: 'rent', date: '2026-12-31' });

  expect(await listItems(profile, `/expenses?${query}`)).toEqual([expected]);
});

test('spending by vendor has a group for the expenses without one', async () => {
  const profile = await createProfile();
  await createExpense(profile, { vendorId: (await createVendor(profile)).id, amountMinor: 30_000_00 });
  await createExpense(profile);

  expect((await profile.get('/spending?year=2027&month=1&groupBy=vendor')).groups).toMatchObject([
    { name: 'Prime Prints', amountNgnKobo: 30_000_00 },
    { name: null, amountNgnKobo: 20_000_00 },
  ]);
});
