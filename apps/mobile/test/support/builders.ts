import { randomInt, randomUUID } from 'node:crypto';
import { addDays, getLagosDate } from '@invoicing/domain/dates';
import { callApi, callDevConsole, getSignInCode } from './api.ts';

export const TRANSFER_PIN = '482915';

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the Lagos date `dayOffset` days from today. */
export function getDate(dayOffset = 0) {
  return addDays(getLagosDate(new Date()), dayOffset);
}

/** Returns a profile with the token of a new session. A known `email` gives another session of that profile. */
export async function createProfile(email = createEmailAddress()) {
  await callApi(null, 'POST', '/auth/codes', { email });
  const { token, profile } = await callApi(null, 'POST', '/auth/sessions', { email, code: await getSignInCode(email) });
  return { id: profile.id, email, token };
}

export type TestProfile = Awaited<ReturnType<typeof createProfile>>;

/** The request stays pending, because the identity number ends in 0002. */
export function submitKyc(profile: TestProfile, fields = {}) {
  return callApi(profile, 'POST', '/wallet/kyc', {
    firstName: 'Ada',
    lastName: 'Obi',
    businessName: 'Kora Studio',
    phone: '08031234567',
    identityType: 'bvn',
    identityNumber: `${randomInt(1_000_000, 10_000_000)}0002`,
    transferPin: TRANSFER_PIN,
    ...fields,
  });
}

/** Returns a profile whose wallet is active and whose session is authorized for transfers. */
export async function createProfileWithWallet({ balanceKobo = 0 } = {}) {
  const session = await createProfile();
  await submitKyc(session);
  await callDevConsole('POST', `/bank/kyc/${session.id}/events`, { status: 'active' });
  const profile = { ...session, accountNumber: await waitForAccountNumber(session) };
  if (balanceKobo > 0) {
    await sendCredit(profile, { amountKobo: balanceKobo });
  }
  return profile;
}

async function waitForAccountNumber(profile: TestProfile): Promise<string> {
  const signal = AbortSignal.timeout(30_000);
  while (!signal.aborted) {
    const { accountNumber } = await callApi(profile, 'GET', '/wallet');
    if (accountNumber !== null) {
      return accountNumber;
    }
  }
  throw new Error(`The wallet of profile ${profile.id} did not become active`);
}

/** Resolves once the server has recorded the credit. */
export function sendCredit(
  { accountNumber }: { accountNumber: string },
  fields: { amountKobo: number; [name: string]: unknown },
) {
  return callDevConsole('POST', '/bank/credits', { accountNumber, senderName: 'CHIDI OKAFOR', ...fields });
}

export function createClient(profile: TestProfile, fields = {}) {
  return callApi(profile, 'POST', '/clients', {
    id: randomUUID(),
    name: 'Lagoon Media',
    email: createEmailAddress(),
    ...fields,
  });
}

export async function createProject(profile: TestProfile, fields: Record<string, unknown> = {}) {
  const clientId = fields.clientId ?? (await createClient(profile)).id;
  return callApi(profile, 'POST', '/projects', { id: randomUUID(), name: 'Website redesign', ...fields, clientId });
}

/** By default, one item of `totalMinor` without VAT, for a new client. */
export async function createDraftInvoice(
  profile: TestProfile,
  { totalMinor = 129_000_00, ...fields }: Record<string, unknown> = {},
) {
  const clientId = fields.clientId ?? (await createClient(profile)).id;
  return callApi(profile, 'POST', '/invoices', {
    id: randomUUID(),
    currency: 'NGN',
    issueDate: getDate(),
    dueDate: getDate(14),
    items: [{ description: 'Logo design', quantity: '1', unitPriceMinor: totalMinor }],
    ...fields,
    clientId,
  });
}

export async function createSentInvoice(profile: TestProfile, fields = {}) {
  const { id } = await createDraftInvoice(profile, fields);
  return callApi(profile, 'POST', `/invoices/${id}/send`, { channel: 'link' });
}

export function createExpense(profile: TestProfile, fields = {}) {
  return callApi(profile, 'POST', '/expenses', {
    id: randomUUID(),
    amountMinor: 20_000_00,
    currency: 'NGN',
    date: getDate(),
    category: 'software',
    ...fields,
  });
}

export function createIncome(profile: TestProfile, fields = {}) {
  return callApi(profile, 'POST', '/incomes', {
    id: randomUUID(),
    amountMinor: 100_000_00,
    currency: 'NGN',
    date: getDate(),
    ...fields,
  });
}

export function recordPayment(profile: TestProfile, invoice: { id: string }, amountMinor: number) {
  return callApi(profile, 'POST', `/invoices/${invoice.id}/payments`, {
    id: randomUUID(),
    amountMinor,
    receivedDate: getDate(),
  });
}

/** A transfer to an account number that ends in 0001 fails, and to one that ends in 0002 stays pending. */
export async function createProfileWithVendor(accountNumber = '0123456789') {
  const profile = await createProfileWithWallet({ balanceKobo: 50_000_00 });
  const vendor = await callApi(profile, 'POST', '/vendors', {
    id: randomUUID(),
    name: 'Prime Prints',
    bankCode: '058',
    accountNumber,
  });
  return { ...profile, vendorId: vendor.id };
}
