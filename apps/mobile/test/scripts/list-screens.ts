const STATIC_URLS = [
  '/invoices',
  '/invoices/new',
  '/wallet',
  '/transfers/new',
  '/expenses',
  '/expenses/new',
  '/more',
  '/clients',
  '/clients/new',
  '/projects',
  '/projects/new',
  '/vendors',
  '/vendors/new',
  '/recurring-invoices',
  '/recurring-invoices/new',
  '/spending',
  '/incomes',
  '/incomes/new',
  '/imports/new',
  '/exports',
  '/settings',
  '/settings/business/edit',
  '/settings/invoicing/edit',
  '/settings/payment-instructions/edit',
  '/settings/own-account/edit',
  '/settings/sessions',
  '/settings/delete-account',
  '/transfer-pin/edit',
  '/transfer-pin/new',
];

function nameScreens(urls) {
  return urls.map((url) => ({ name: url.slice(1).replaceAll('/', '-') || 'dashboard', url }));
}

export const EMPTY_SCREENS = nameScreens([
  '/onboarding',
  '/',
  '/invoices',
  '/wallet',
  '/expenses',
  '/clients',
  '/projects',
  '/vendors',
  '/recurring-invoices',
  '/tax',
  '/spending',
  '/incomes',
]);

async function continueTransfer(page) {
  await page.getByLabel('Amount').fill('20000');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Balance after').waitFor();
}

/** Lists every screen of an account that has each kind of record. */
export async function listScreens(apiUrl, token) {
  async function findId(url, predicate = () => true) {
    const response = await fetch(apiUrl + url, { headers: { authorization: `Bearer ${token}` } });
    return (await response.json()).items.find(predicate).id;
  }
  const invoiceId = await findId('/invoices?status=partially_paid');
  const creditId = await findId('/wallet/transactions?creditType=unassigned');
  const vendorId = await findId('/vendors');
  const taxYear = new Date(Date.now() - 90 * 86_400_000).getFullYear();

  return [
    ...nameScreens(['/', ...STATIC_URLS]),
    { name: 'invoice', url: `/invoices/${invoiceId}` },
    { name: 'invoice-paid', url: `/invoices/${await findId('/invoices?status=paid')}` },
    { name: 'invoice-edit', url: `/invoices/${await findId('/invoices?status=draft')}/edit` },
    { name: 'payment-new', url: `/payments/new?invoiceId=${invoiceId}` },
    { name: 'adjustment-new', url: `/adjustments/new?invoiceId=${invoiceId}` },
    { name: 'credit', url: `/credits/${creditId}` },
    { name: 'credit-edit', url: `/credits/${creditId}/edit` },
    { name: 'transfer-form', url: `/transfers/new?vendorId=${vendorId}` },
    { name: 'transfer-confirm', url: `/transfers/new?vendorId=${vendorId}`, prepareScreen: continueTransfer },
    {
      name: 'transfer',
      url: `/transfers/${await findId('/wallet/transactions', ({ direction }) => direction === 'debit')}`,
    },
    { name: 'expense', url: `/expenses/${await findId('/expenses', ({ currency }) => currency === 'USD')}` },
    { name: 'client', url: `/clients/${await findId('/clients')}` },
    { name: 'project', url: `/projects/${await findId('/projects')}` },
    { name: 'vendor', url: `/vendors/${vendorId}` },
    { name: 'recurring-invoice', url: `/recurring-invoices/${await findId('/recurring-invoices')}` },
    { name: 'tax', url: `/tax?year=${taxYear}` },
    { name: 'tax-edit', url: `/tax/${taxYear}/edit` },
    { name: 'tax-records', url: `/tax/${taxYear}/records?group=income` },
  ];
}
