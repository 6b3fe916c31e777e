import { createExpense, createProfile, createSentInvoice, recordPayment } from '../support/builders';
import { renderApp } from '../support/render-app';
import { findByLabel, findByRole, pressButton } from '../support/user';

test('₦4,000,000 of income less ₦500,000 of expenses is estimated at ₦420,000', async () => {
  const profile = await createProfile();
  await recordPayment(profile, await createSentInvoice(profile, { totalMinor: 4_000_000_00 }), 4_000_000_00);
  await renderApp({ profile });
  await findByRole('button', /tax estimate, ₦510,000,/);

  await createExpense(profile, { amountMinor: 500_000_00 });
  await pressButton(/tax estimate, ₦420,000,/);

  expect(await findByLabel('Next ₦2,200,000 at 15%, ₦330,000')).toBeVisible();
  expect(await findByLabel('Next ₦500,000 at 18%, ₦90,000')).toBeVisible();
});
