import type { TransferStatus } from '@invoicing/domain/transfer-status';

import type { BankingPartner, TransferRequest, TransferSubmission } from '../../src/ports/banking-partner.ts';
import type { FinalStatus } from './events.ts';
import type { FakeNetwork, WebhookResponse } from './network.ts';

/** Unlike the server, the partner can pay a transfer that it has reported as failed. */
const NEXT_STATUSES: Record<TransferStatus, FinalStatus[]> = {
  pending: ['success', 'failed', 'reversed'],
  success: ['reversed'],
  failed: ['success'],
  reversed: [],
};

export interface FakeTransfer {
  reference: string;
  accountName: string;
  amountKobo: number;
  status: TransferStatus;
  payoutCount: number;
}

export interface TransferControls {
  /** The transfers that reached the partner, by reference. */
  transfers: Map<string, FakeTransfer>;
  /** Delivers an event with status. The transfer takes status only if NEXT_STATUSES allows it; otherwise the event is stale. */
  settleTransfer(reference: string, status: FinalStatus): Promise<WebhookResponse>;
}

type FakeTransfers = TransferControls & Pick<BankingPartner, 'initiateTransfer' | 'getTransfer'>;

export function createFakeTransfers(network: FakeNetwork): FakeTransfers {
  const transfers = new Map<string, FakeTransfer>();

  function submitTransfer({ reference, accountNumber, accountName, amountKobo }: TransferRequest): TransferSubmission {
    if (!network.isAvailable()) {
      return { status: 'unknown', reason: 'The fake banking partner is set to unavailable' };
    }
    const knownTransfer = transfers.get(reference);
    if (knownTransfer) {
      return { status: knownTransfer.status };
    }

    const transfer: FakeTransfer = { reference, accountName, amountKobo, status: 'pending', payoutCount: 0 };
    transfers.set(reference, transfer);
    if (accountNumber.endsWith('0003')) {
      applyStatus(transfer, 'success');
      return { status: 'unknown', reason: 'The call timed out' };
    }
    if (!accountNumber.endsWith('0002')) {
      const status = accountNumber.endsWith('0001') ? 'failed' : 'success';
      applyStatus(transfer, status);
      network.scheduleWebhook(0, () => network.deliverEvent({ event: 'transfer.settled', reference, status }));
    }
    return { status: 'pending' };
  }

  return {
    transfers,
    async settleTransfer(reference, status) {
      const transfer = transfers.get(reference);
      if (!transfer) {
        throw new Error(`The transfer with reference ${reference} has not reached the fake banking partner`);
      }
      applyStatus(transfer, status);
      return network.deliverEvent({ event: 'transfer.settled', reference, status });
    },
    initiateTransfer: (request) => Promise.resolve(submitTransfer(request)),
    getTransfer: (reference) =>
      network.answerCall(() => {
        const transfer = transfers.get(reference);
        return transfer ? { status: transfer.status } : null;
      }),
  };
}

function applyStatus(transfer: FakeTransfer, status: FinalStatus): void {
  if (!NEXT_STATUSES[transfer.status].includes(status)) {
    return;
  }
  transfer.status = status;
  if (status === 'success') {
    transfer.payoutCount += 1;
  }
}
