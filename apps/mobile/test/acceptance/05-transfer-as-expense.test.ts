import { createProfileWithVendor } from '../support/builders';
import { payVendor } from '../support/flows';
import { renderApp } from '../support/render-app';
import { findByRole, findByText, pressButton } from '../support/user';

test('a successful transfer to a vendor links to an expense with the Wallet badge', async () => {
  await renderApp({ profile: await createProfileWithVendor() });

  await payVendor();
  await findByText('Successful');
  await pressButton('Expense, View');

  expect(await findByRole('button', 'Vendor, Prime Prints')).toBeVisible();
  expect(await findByText('Wallet')).toBeVisible();
});
