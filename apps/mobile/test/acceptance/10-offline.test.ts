import { createProfile, createProfileWithWallet } from '../support/builders';
import { saveExpense, startExpense } from '../support/flows';
import { renderApp } from '../support/render-app';
import { findByRole, setConnected } from '../support/user';

test('an expense that is queued offline syncs once online', async () => {
  const device = await renderApp({ profile: await createProfile(), url: '/expenses' });
  await setConnected(device, false);
  await startExpense();
  await saveExpense();
  await findByRole('button', 'Taxi, Today, ₦19,000.00, Queued');

  await setConnected(device, true);

  expect(await findByRole('button', 'Taxi, Today, ₦19,000.00, External')).toBeVisible();
});

test('the Transfer button is disabled offline, with the reason', async () => {
  const device = await renderApp({ profile: await createProfileWithWallet(), url: '/wallet' });
  await findByRole('button', 'Transfer', { disabled: false });

  await setConnected(device, false);

  expect(await findByRole('button', 'Transfer', { disabled: true })).toHaveTextContent(/Needs internet/);
});
