import { randomInt, randomUUID } from 'node:crypto';
import { createHttpClient } from '../support/http-client.ts';

/** Signs a new user in and takes them through KYC. `secrets` are the values that must never be logged. */
export async function openWallet({ servers: [server], inbox, simulator, deliverEvent }) {
  const email = `${randomUUID()}@example.com`;
  await createHttpClient(server.url).post('/auth/codes', { email });
  const code = inbox.listEmails(email)[0].subject.slice(0, 6);
  const { token, profile } = await createHttpClient(server.url).post('/auth/sessions', { email, code });

  const apiClient = createHttpClient(server.url, token);
  const identityNumber = String(randomInt(23_000_000_000, 99_000_000_000));
  const transferPin = '482915';
  await apiClient.post('/wallet/kyc', {
    firstName: 'Ada',
    lastName: 'Obi',
    businessName: 'Kora Studio',
    phone: '08031234567',
    identityType: 'bvn',
    identityNumber,
    transferPin,
    bankAccount: { bankCode: '058', accountNumber: '0123456789' },
  });
  const customerCode = [...simulator.customers.values()].find((customer) =>
    customer.email.startsWith(profile.id),
  ).customer_code;
  simulator.decideIdentification(customerCode);
  await deliverEvent(server, simulator.events.pop());

  const { accountNumber } = await apiClient.get('/wallet');
  return { id: profile.id, token, customerCode, accountNumber, secrets: [code, token, identityNumber, transferPin] };
}
