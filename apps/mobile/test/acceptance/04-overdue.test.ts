import { createProfile, createSentInvoice, getDate } from '../support/builders';
import { renderApp } from '../support/render-app';
import { findByRole, openTab } from '../support/user';

test('an invoice that was due yesterday shows as overdue', async () => {
  const profile = await createProfile();
  await createSentInvoice(profile, { issueDate: getDate(-10), dueDate: getDate(-1) });
  await renderApp({ profile });

  await openTab('Invoices');

  expect(await findByRole('button', 'Lagoon Media, INV-0001 · 1 day late, ₦129,000.00, Overdue')).toBeVisible();
});
