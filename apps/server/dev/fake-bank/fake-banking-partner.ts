import type { KycRequirements } from '@invoicing/contract/kyc';
import { calculateTransferFee } from '../../src/adapters/paystack/transfer-fee.ts';
import type { BankingPartner } from '../../src/ports/banking-partner.ts';
import type { Clock } from '../../src/ports/clock.ts';
import { type AccountControls, createFakeAccounts } from './accounts.ts';
import { BANKS, findAccountName } from './banks.ts';
import { createFakeCredits, type CreditControls } from './credits.ts';
import { type CreditEvent, parseWebhook } from './events.ts';
import { createFakeNetwork, type DeliverWebhook, type NetworkControls } from './network.ts';
import { createFakeTransfers, type FakeTransfer, type TransferControls } from './transfers.ts';

export interface FakeBankingPartner
  extends BankingPartner, AccountControls, CreditControls, TransferControls, NetworkControls {
  setKycRequirements(requirements: KycRequirements): void;
  /** Sets the pooled balance, as after a deposit or withdrawal by the operator. */
  setBalanceKobo(balanceKobo: number): void;
}

/** An in-memory partner whose outcomes depend on the input. docs/api.md lists them. */
export function createFakeBankingPartner(options: {
  clock: Clock;
  deliverWebhook: DeliverWebhook;
}): FakeBankingPartner {
  const network = createFakeNetwork(options.deliverWebhook);
  const fakeCredits = createFakeCredits(network, options.clock);
  const fakeTransfers = createFakeTransfers(network);
  let kycRequirements: KycRequirements = { identityTypes: ['bvn', 'nin'], isBankAccountRequired: false };
  let operatorFundsKobo = 0;

  function sumUserFundsKobo(): number {
    return sumCreditsKobo([...fakeCredits.credits.values()]) - sumDebitsKobo([...fakeTransfers.transfers.values()]);
  }

  return {
    ...createFakeAccounts(network),
    ...fakeCredits,
    ...fakeTransfers,
    calculateTransferFee,
    parseWebhook,
    getKycRequirements: () => kycRequirements,
    listBanks: () => network.answerCall(() => BANKS),
    resolveAccountName: (bankCode, accountNumber) => network.answerCall(() => findAccountName(bankCode, accountNumber)),
    getBalanceKobo: () => network.answerCall(() => operatorFundsKobo + sumUserFundsKobo()),
    deliverEvent: network.deliverEvent,
    setAvailable: network.setAvailable,
    waitForWebhooks: network.waitForWebhooks,
    setKycRequirements(requirements) {
      kycRequirements = requirements;
    },
    setBalanceKobo(balanceKobo) {
      operatorFundsKobo = balanceKobo - sumUserFundsKobo();
    },
  };
}

function sumCreditsKobo(credits: CreditEvent[]): number {
  return credits.reduce((sum, credit) => sum + credit.amount_kobo - (credit.fee_kobo ?? 0), 0);
}

function sumDebitsKobo(transfers: FakeTransfer[]): number {
  return transfers
    .filter(({ status }) => status === 'pending' || status === 'success')
    .reduce((sum, { amountKobo }) => sum + amountKobo + calculateTransferFee(amountKobo), 0);
}
