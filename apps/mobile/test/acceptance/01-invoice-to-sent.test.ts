import { createEmailAddress } from '../support/builders';
import { enterItem, enterNewClient } from '../support/flows';
import { renderApp } from '../support/render-app';
import { signIn } from '../support/sign-in';
import { findByLabel, findByRole, findByText, pressButton, toggleSwitch } from '../support/user';

test('a new account sends a ₦129,000 invoice', async () => {
  await renderApp();
  await signIn(createEmailAddress());
  await pressButton('Do this later');
  await pressButton('Create your first invoice');
  await enterNewClient('Lagoon Media', createEmailAddress());
  await enterItem(1, 'Logo design', '2', '50000');
  await pressButton('Add an item');
  await enterItem(2, 'Brand guide', '1', '20000');
  await toggleSwitch('Charge VAT');

  await pressButton('Save draft');

  expect(await findByRole('heading', 'INV-0001')).toBeVisible();
  expect(await findByLabel('Total, ₦129,000.00')).toBeVisible();
  expect(await findByText('Draft')).toBeVisible();

  await pressButton('Send by e-mail');

  expect(await findByText('Sent')).toBeVisible();
});
