import { expect, test } from 'vitest';
import { PartnerUnavailableError } from '../../src/ports/banking-partner.ts';
import { startPaystack } from './start-paystack.ts';

test('the bank list has one row for each active code of every page', async () => {
  const { partner } = await startPaystack();

  expect(await partner.listBanks()).toEqual([
    { code: '035A', name: 'ALAT by Wema' },
    { code: '058', name: 'GTBank' },
    { code: '51244', name: 'Ibile MFB / Lagos State MFB' },
  ]);
});

test('the bank list is served from the cache for a day', async () => {
  const { partner, simulator, setTime } = await startPaystack();
  await partner.listBanks();
  simulator.setFaultChooser(() => 'internal_error');

  setTime('2027-03-11T07:00:00Z');

  expect(await partner.listBanks()).toHaveLength(3);
});

test('the bank list is fetched again after a day', async () => {
  const { partner, simulator, setTime } = await startPaystack();
  await partner.listBanks();
  simulator.setFaultChooser(() => 'internal_error');

  setTime('2027-03-11T11:00:00Z');

  await expect(partner.listBanks()).rejects.toThrow('GET /bank returned status 500');
});

test.each(['rate_limit', 'internal_error', 'gateway_not_found_page'])(
  'the fault %s is not taken for a missing account',
  async (fault) => {
    const { partner, simulator } = await startPaystack();
    simulator.setFaultChooser(() => fault);

    await expect(partner.resolveAccountName('058', '0123456789')).rejects.toThrow(PartnerUnavailableError);
  },
);

test('an invalid secret key is not taken for a missing account', async () => {
  const { partner } = await startPaystack({ secretKey: 'sk_test_revoked' });

  await expect(partner.resolveAccountName('058', '0123456789')).rejects.toThrow(PartnerUnavailableError);
});
