import type { Dependencies } from '../../dependencies.ts';
import type { BankEvent } from '../../ports/banking-partner.ts';
import { recordCredit } from '../credits/record-credit.ts';
import { handleAccountEvent } from '../kyc/handle-account-event.ts';
import { handleTransferEvent } from '../transfers/handle-transfer-event.ts';

export async function handleBankEvent(dependencies: Dependencies, event: BankEvent): Promise<void> {
  switch (event.type) {
    case 'credit':
      await recordCredit(dependencies, event.credit);
      return;
    case 'account':
      await handleAccountEvent(dependencies, event);
      return;
    case 'transfer':
      await handleTransferEvent(dependencies, event);
      return;
    case 'ignored':
      return;
  }
}
