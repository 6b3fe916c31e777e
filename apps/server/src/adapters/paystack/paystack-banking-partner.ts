import type { Logger } from 'pino';

import type { BankingPartner } from '../../ports/banking-partner.ts';
import type { Clock } from '../../ports/clock.ts';
import { closeAccount, openAccount, syncAccount, type AccountOptions } from './accounts.ts';
import { createApiClient, type ApiClientOptions } from './api-client.ts';
import { getBalanceKobo } from './balance.ts';
import { createBankCache, resolveAccountName } from './banks.ts';
import { listCredits } from './credits.ts';
import { calculateTransferFee } from './transfer-fee.ts';
import { getTransfer, initiateTransfer } from './transfers.ts';
import { parseEvent } from './webhook-events.ts';
import { hasValidSignature, type SignatureOptions } from './webhook-signature.ts';

export type PaystackOptions = ApiClientOptions & AccountOptions & SignatureOptions;

export function createPaystackBankingPartner(options: PaystackOptions, clock: Clock, logger: Logger): BankingPartner {
  const apiClient = createApiClient(options);
  return {
    getKycRequirements: () => ({ identityTypes: ['bvn'], isBankAccountRequired: true }),
    openAccount: (request) => openAccount(apiClient, options, request),
    syncAccount: (customerId) => syncAccount(apiClient, options, customerId),
    closeAccount: (accountId) => closeAccount(apiClient, accountId),
    listBanks: createBankCache(apiClient, clock),
    resolveAccountName: (bankCode, accountNumber) => resolveAccountName(apiClient, bankCode, accountNumber),
    calculateTransferFee,
    initiateTransfer: (request) => initiateTransfer(apiClient, logger, request),
    getTransfer: (reference) => getTransfer(apiClient, logger, reference),
    listCredits: (range) => listCredits(apiClient, logger, range),
    getBalanceKobo: () => getBalanceKobo(apiClient),
    parseWebhook: (rawBody, headers) =>
      hasValidSignature(options, rawBody, headers, clock.now()) ? parseEvent(rawBody) : null,
  };
}
