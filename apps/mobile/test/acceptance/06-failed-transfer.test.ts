import { createProfileWithVendor } from '../support/builders';
import { payVendor } from '../support/flows';
import { renderApp } from '../support/render-app';
import { findByText, openTab, pressButton } from '../support/user';

test('a failed transfer is refunded, with its expense flagged for review', async () => {
  await renderApp({ profile: await createProfileWithVendor('0123450001') });

  await payVendor();
  await findByText('Failed');
  await pressButton('Done');

  expect(await findByText('A ₦20,000 transfer failed')).toBeVisible();
  expect(await findByText('₦50,000.00')).toBeVisible();
  await openTab('Expenses');
  expect(await findByText('Unpaid – external?')).toBeVisible();
});
