import { createDraftInvoice, createProfile, createSentInvoice, recordPayment } from '../support/builders';
import { enterItem } from '../support/flows';
import { renderApp } from '../support/render-app';
import { chooseMenuAction, enterText, findByLabel, findByRole, findByText, pressButton } from '../support/user';

test.each([
  ['0.33', '10,000.50', '₦3,300.17'],
  ['1.15', '7500.5', '₦8,625.58'],
])('%s × %s totals %s in the editor', async (quantity, unitPrice, expected) => {
  await renderApp({ profile: await createProfile(), url: '/invoices/new' });

  await enterItem(1, 'Hours', quantity, unitPrice);

  expect(await findByLabel(`Total, ${expected}`)).toBeVisible();
});

test('the editor rounds each item before the sum', async () => {
  const profile = await createProfile();
  const draft = await createDraftInvoice(profile, {
    items: Array(3).fill({ description: 'Hours', quantity: '0.33', unitPriceMinor: 10_000_50 }),
  });

  await renderApp({ profile, url: `/invoices/${draft.id}/edit` });

  expect(await findByLabel('Total, ₦9,900.51')).toBeVisible();
});

test.each([
  ['Discount', '200000', 'The discount is more than the subtotal'],
  ['Item 1 unit price', '10.005', 'Use at most two decimal places'],
  ['Item 1 unit price', '', 'The total must be above zero'],
  ['Item 1 quantity', '999999999', 'The total is too large'],
  ['Item 1 quantity', '1,5', 'Enter a quantity like 1 or 2.5'],
])('%s "%s" is refused with its reason', async (label, text, expected) => {
  const profile = await createProfile();
  await renderApp({ profile, url: `/invoices/${(await createDraftInvoice(profile)).id}/edit` });
  await enterText(label, text);

  await pressButton('Save changes');

  expect(await findByText(expected)).toBeVisible();
});

test('an edit shows on the invoice screen', async () => {
  const profile = await createProfile();
  await renderApp({ profile, url: `/invoices/${(await createDraftInvoice(profile)).id}` });
  await chooseMenuAction('Edit');
  await enterText('Discount', '9000');

  await pressButton('Save changes');

  expect(await findByLabel('Discount, −₦9,000.00')).toBeVisible();
});

test('a sent correction carries the earlier payment', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);
  await recordPayment(profile, invoice, 100_000_00);
  await renderApp({ profile, url: `/invoices/${invoice.id}` });
  await chooseMenuAction('Correct and resend');
  await findByRole('button', 'Client', { disabled: true });
  await enterText('Item 1 unit price', '150000');
  await pressButton('Save draft');
  await findByRole('heading', 'INV-0002');

  await pressButton('Share link');

  expect(await findByText(/₦100,000 of ₦150,000 paid/)).toBeVisible();
});
