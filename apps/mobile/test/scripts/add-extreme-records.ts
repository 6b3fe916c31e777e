import { randomUUID } from 'node:crypto';
import { addDays, getLagosDate } from '@invoicing/domain/dates';

const LONG_NAME = 'Ọ̀ṣun Ẹ̀bùn Ɗan Ƙasa International Creative Consulting and Logistics Services Limited';
const LARGE_AMOUNT_KOBO = 999_999_999_99;

/** Gives an empty account one of each kind of record, with long names and large amounts. */
export async function addExtremeRecords({ apiUrl, consoleUrl }, { token, profileId }) {
  async function postJson(url, fields) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(new URL(url, apiUrl), {
      method: 'POST',
      headers,
      body: JSON.stringify({ id: randomUUID(), ...fields }),
    });
    if (!response.ok) {
      throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }
  const date = getLagosDate(new Date());
  const name = LONG_NAME;

  await postJson('/wallet/kyc', {
    firstName: 'Ada',
    lastName: 'Obi',
    businessName: name,
    phone: '08031234567',
    identityType: 'bvn',
    identityNumber: '22233340002',
    transferPin: '123456',
  });
  await postJson(`${consoleUrl}/bank/kyc/${profileId}/events`, { status: 'active' });
  const { accountNumber } = await (
    await fetch(`${apiUrl}/wallet`, { headers: { authorization: `Bearer ${token}` } })
  ).json();
  const sendCredit = (amountKobo, reference) =>
    postJson(`${consoleUrl}/bank/credits`, { accountNumber, amountKobo, reference, senderName: name });

  const { id: clientId } = await postJson('/clients', {
    name,
    email: 'accounts.payable.department@a-very-long-domain.example.com',
  });
  const { id: projectId } = await postJson('/projects', { name, clientId });
  const invoiceFields = {
    clientId,
    projectId,
    currency: 'NGN',
    issueDate: date,
    dueDate: date,
    items: [{ description: name, quantity: '1', unitPriceMinor: LARGE_AMOUNT_KOBO }],
  };
  for (const paidKobo of [LARGE_AMOUNT_KOBO + 1, 949_999_999_99]) {
    const { id, paymentReference } = await postJson('/invoices', invoiceFields);
    await postJson(`/invoices/${id}/send`, { channel: 'link' });
    await sendCredit(paidKobo, paymentReference);
  }
  await sendCredit(LARGE_AMOUNT_KOBO, name);
  const { id: invoiceId } = await postJson('/invoices', invoiceFields);
  await postJson('/recurring-invoices', {
    invoiceId,
    frequency: 'weekly',
    startDate: addDays(date, 1),
    shouldSend: true,
  });

  const vendor = await postJson('/vendors', { name, bankCode: '033', accountNumber: '7123450001' });
  await postJson('/transfers', {
    ...vendor,
    id: randomUUID(),
    vendorId: vendor.id,
    amountKobo: LARGE_AMOUNT_KOBO,
    feeKobo: 100_00,
    expense: { id: randomUUID(), category: 'rent' },
  });
  await postJson('/expenses', {
    amountMinor: 699_999_99,
    currency: 'USD',
    date,
    category: 'professional_fees',
    note: name,
    projectId,
    vendorId: vendor.id,
  });
  await postJson('/incomes', { amountMinor: LARGE_AMOUNT_KOBO, currency: 'NGN', date: addDays(date, -90), note: name });
}
