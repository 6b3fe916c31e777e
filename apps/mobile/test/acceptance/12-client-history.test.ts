import { createClient, createExpense, createProfile, createSentInvoice, recordPayment } from '../support/builders';
import { renderApp } from '../support/render-app';
import { findByLabel, pressButton } from '../support/user';

test("a client's totals are the sums of the listed records", async () => {
  const profile = await createProfile();
  const { id: clientId } = await createClient(profile);
  await recordPayment(profile, await createSentInvoice(profile, { clientId, totalMinor: 129_000_00 }), 100_000_00);
  await recordPayment(profile, await createSentInvoice(profile, { clientId, totalMinor: 71_000_50 }), 71_000_50);
  await createExpense(profile, { clientId, amountMinor: 12_000_00 });
  await createExpense(profile, { clientId, amountMinor: 3_500_25 });
  await renderApp({ profile, url: '/clients' });

  await pressButton(/^Lagoon Media/);

  const totals = ['Billed, ₦200,000.50', 'Paid, ₦171,000.50', 'Spent, ₦15,500.25'];
  const records = [
    /₦129,000.00, Part paid/,
    /₦71,000.50, Paid/,
    'INV-0001, Today, ₦100,000.00',
    'INV-0002, Today, ₦71,000.50',
    /₦12,000.00, External/,
    /₦3,500.25, External/,
  ];
  for (const label of [...totals, ...records]) {
    expect(await findByLabel(label)).toBeVisible();
  }
});
