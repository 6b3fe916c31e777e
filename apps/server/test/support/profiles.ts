import { randomUUID } from 'node:crypto';
import { anonymousApiClient, createApiClient } from './api-client.ts';
import { bankingPartner, mailer } from './test-server.ts';

export const TRANSFER_PIN = '482915';

/** The fake partner leaves an identity number that ends in 0002 pending. */
export const IDENTITY_NUMBER = '22233340002';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestSignInCode(email) {
  await anonymousApiClient.post('/auth/codes', { email });
  const { subject } = mailer.listEmails(email).find((sentEmail) => sentEmail.subject.includes('sign-in code'));
  return /\d{6}/.exec(subject)[0];
}

/** Returns the profile's id and e-mail address together with an API client for the new session. */
export async function createSession(email) {
  const code = await requestSignInCode(email);
  const { token, profile } = await anonymousApiClient.post('/auth/sessions', { email, code });
  return { id: profile.id, email, token, ...createApiClient(token) };
}

export function createProfile() {
  return createSession(generateEmail());
}

export function buildKycRequest(overrides) {
  return {
    firstName: 'Adaeze',
    lastName: 'Okafor',
    businessName: 'Kora Studio',
    phone: '08031234567',
    identityType: 'bvn',
    identityNumber: IDENTITY_NUMBER,
    transferPin: TRANSFER_PIN,
    ...overrides,
  };
}

/** The session is authorized for transfers. A balance arrives as one unassigned credit. */
export async function createProfileWithWallet({ balanceKobo = 0, ...kycOverrides } = {}) {
  const profile = await createProfile();
  await profile.post('/wallet/kyc', buildKycRequest(kycOverrides));
  await bankingPartner.decideKyc(profile.id, 'active');
  const { accountNumber } = await profile.get('/wallet');
  if (balanceKobo > 0) {
    await bankingPartner.sendCredit({ accountNumber, amountKobo: balanceKobo });
  }
  return { ...profile, accountNumber };
}

export async function getBalanceKobo(profile) {
  return (await profile.get('/wallet')).balanceKobo;
}
