import { createProfileWithVendor } from '../support/builders';
import { saveExpense, startExpense } from '../support/flows';
import { renderApp } from '../support/render-app';
import { chooseOption, findByRole, findByText, openTab } from '../support/user';

test('a vendor expense without "Pay now" leaves the balance unchanged', async () => {
  await renderApp({ profile: await createProfileWithVendor(), url: '/expenses' });
  await startExpense();
  await chooseOption('Vendor', 'Prime Prints');

  await saveExpense();

  expect(await findByRole('button', 'Taxi, Today, ₦19,000.00, External')).toBeVisible();
  await openTab('Wallet');
  expect(await findByText('₦50,000.00')).toBeVisible();
});
