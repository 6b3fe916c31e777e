import { randomUUID } from 'node:crypto';
import { calculateTransferFee } from '../../src/adapters/paystack/transfer-fee.ts';
import { listItems } from '../../src/features/invoices/queries.ts';
import { RECIPIENT_NAME } from '../paystack/simulator/transfer-routes.ts';
import { createHttpClient, repeatConcurrently } from '../support/http-client.ts';

function connectUser({ cluster, user, random }) {
  return createHttpClient(random.pickItem(cluster.servers).url, user.token);
}

function receiveCredit({ cluster, user, random }) {
  const narration = random.isChosen(60) ? `TRF ${random.pickItem(user.invoices).paymentReference}` : null;
  cluster.simulator.receiveCredit({
    accountNumber: user.accountNumber,
    amountKobo: 1_000_00 + random.getInteger(50_000_00),
    narration,
  });
}

/** Submits two transfers at once, each twice. Together they often exceed the balance. */
async function submitTransfers(context) {
  const { balanceKobo } = await connectUser(context).get('/wallet');
  const transfers = Array.from({ length: 2 }, () => {
    const amountKobo = 100_00 + context.random.getInteger(balanceKobo + 1);
    return {
      id: randomUUID(),
      bankCode: '058',
      accountNumber: '0123456789',
      accountName: RECIPIENT_NAME,
      amountKobo,
      feeKobo: calculateTransferFee(amountKobo),
      expense: { id: randomUUID(), category: 'other' },
    };
  });
  await Promise.allSettled(
    [...transfers, ...transfers].map(async (transfer) => {
      await connectUser(context).post('/transfers', transfer);
      context.user.acceptedTransferIds.add(transfer.id);
    }),
  );
}

function settleTransfer({ cluster: { simulator }, random }) {
  const [status, nextStatuses] = random.isChosen(15)
    ? ['success', ['reversed']]
    : ['pending', ['success', 'success', 'success', 'failed', 'abandoned']];
  const transfer = random.pickItem(
    [...simulator.transfers.values()].filter((candidate) => candidate.status === status),
  );
  if (transfer) {
    simulator.settleTransfer(transfer.reference, random.pickItem(nextStatuses));
  }
}

/** Takes any waiting event, and drops it, delivers it, or delivers it twice. A refused event waits for a retry. */
async function deliverWebhook({ cluster, random }) {
  const { events } = cluster.simulator;
  for (const event of events.splice(random.getInteger(events.length), 1)) {
    await repeatConcurrently(random.pickItem([0, 1, 1, 1, 1, 1, 2, 2]), async () => {
      const status = await cluster.deliverEvent(random.pickItem(cluster.servers), event).catch(() => null);
      if (status !== 200) {
        events.push(event);
      }
    });
  }
}

async function reallocateCredit(context) {
  const { user, random } = context;
  const apiClient = connectUser(context);
  const credit = random.pickItem(
    (await listItems(apiClient, '/wallet/transactions')).filter(({ direction }) => direction === 'credit'),
  );
  if (credit) {
    const allocations = user.invoices
      .filter(() => random.isChosen(50))
      .map(({ id }) => ({
        invoiceId: id,
        amountKobo: 1 + random.getInteger(Math.floor(credit.amountKobo / user.invoices.length)),
      }));
    await apiClient.put(`/wallet/transactions/${credit.id}/allocations`, { allocations });
  }
}

function readScreen(context) {
  return connectUser(context).get(context.random.pickItem(['/dashboard', '/invoices', '/expenses']));
}

/** An operation's weight is the number of times that it is listed. */
export const OPERATIONS = [
  receiveCredit,
  receiveCredit,
  submitTransfers,
  settleTransfer,
  deliverWebhook,
  deliverWebhook,
  deliverWebhook,
  reallocateCredit,
  readScreen,
];
