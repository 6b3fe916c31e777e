import type { BankAccount, BankAccountInput } from '@invoicing/contract/banks';
import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BankingPartner } from '../../ports/banking-partner.ts';
import { consumeQuota } from '../quotas/queries.ts';

export async function resolveBankAccount(
  bankingPartner: BankingPartner,
  { bankCode, accountNumber }: BankAccountInput,
): Promise<BankAccount> {
  const bank = (await bankingPartner.listBanks()).find(({ code }) => code === bankCode);
  const accountName = bank && (await bankingPartner.resolveAccountName(bankCode, accountNumber));
  if (!bank || !accountName) {
    throw new ApiError('bank_account_not_found', `bankCode ${bankCode} has no such accountNumber`);
  }
  return { bankCode, bankName: bank.name, accountNumber, accountName };
}

/** For a request whose response reveals the account name, and which therefore counts as a name enquiry. */
export async function lookUpBankAccount(
  { database, bankingPartner, clock }: Dependencies,
  profileId: string,
  input: BankAccountInput,
): Promise<BankAccount> {
  await consumeQuota(database, 'name_enquiries', profileId, clock.now());
  return resolveBankAccount(bankingPartner, input);
}
