import { expect, test } from 'vitest';
import { createDraft } from '../support/invoices.ts';
import { createProfile } from '../support/profiles.ts';

test('a new prefix with a raised number names the next invoice', async () => {
  const profile = await createProfile();

  await profile.patch('/profile', { invoicePrefix: 'KS', nextInvoiceNo: 120 });

  expect((await createDraft(profile)).number).toBe('KS-0120');
});

test('the next number cannot be lowered', async () => {
  const profile = await createProfile();
  await createDraft(profile);

  await expect(profile.patch('/profile', { nextInvoiceNo: 1 })).rejects.toThrow('Enter 2 or a higher number');
});

test("one currency's instructions leave the others unchanged", async () => {
  const profile = await createProfile();
  await profile.patch('/profile', { paymentInstructions: { USD: 'Dollar account', GBP: 'Pound account' } });

  expect((await profile.patch('/profile', { paymentInstructions: { GBP: '' } })).paymentInstructions).toEqual({
    USD: 'Dollar account',
  });
});
