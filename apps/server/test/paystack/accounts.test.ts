import { expect, test } from 'vitest';
import { PartnerUnavailableError } from '../../src/ports/banking-partner.ts';
import { buildOpenAccountRequest, startPaystack } from './start-paystack.ts';

test('resubmitting the KYC request of a validated customer opens the account', async () => {
  const { partner, simulator } = await startPaystack();
  const request = buildOpenAccountRequest({ firstName: 'Ada', lastName: 'Obi' });
  simulator.decideIdentification((await partner.openAccount(request)).customerId);

  const { state } = await partner.openAccount(request);

  expect(state).toMatchObject({ status: 'active', accountName: 'MERCHANT/ADA OBI', bankName: 'Wema Bank' });
});

test('an outage during identification is not a KYC rejection', async () => {
  const { partner, simulator } = await startPaystack();
  simulator.setFaultChooser((route) => (route === 'POST /customer/:code/identification' ? 'rate_limit' : null));

  await expect(partner.openAccount(buildOpenAccountRequest())).rejects.toThrow(PartnerUnavailableError);
});

test('a sync after a lost response returns the account that was created', async () => {
  const { partner, simulator } = await startPaystack();
  const { customerId } = await partner.openAccount(buildOpenAccountRequest());
  simulator.decideIdentification(customerId);
  simulator.setFaultChooser((route) => (route === 'POST /dedicated_account' ? 'truncated_response' : null));
  await expect(partner.syncAccount(customerId)).rejects.toThrow(PartnerUnavailableError);

  const state = await partner.syncAccount(customerId);

  expect(state).toMatchObject({ status: 'active', accountId: '5000000002' });
});
