import { randomBytes } from 'node:crypto';

const STATUSES_WITH_EVENT = ['success', 'failed', 'reversed'];
const REFUNDED_STATUSES = ['failed', 'reversed', 'abandoned', 'blocked', 'rejected'];

/** Paystack's own records, and the changes that happen outside its API. Each change passes its event to emitEvent. */
export function createRecords({ clock, emitEvent }) {
  const customers = new Map();
  const recipients = new Map();
  const transfers = new Map();
  const transactions = [];
  // Paystack's ids exceed 32 bits.
  let lastId = 5_000_000_000;

  function generateId() {
    return ++lastId;
  }

  function decideIdentification(customerCode, rejectionReason = null) {
    if (rejectionReason === null) {
      customers.get(customerCode).identified = true;
      emitEvent({ event: 'customeridentification.success', data: { customer_code: customerCode } });
    } else {
      emitEvent({
        event: 'customeridentification.failed',
        data: { customer_code: customerCode, reason: rejectionReason },
      });
    }
  }

  function receiveCredit({ accountNumber, amountKobo, narration = null, senderName = null }) {
    const customer = [...customers.values()].find((row) => row.dedicated_account?.account_number === accountNumber);
    const transaction = {
      id: generateId(),
      status: 'success',
      channel: 'dedicated_nuban',
      currency: 'NGN',
      reference: generateCode('T'),
      amount: amountKobo,
      fees: Math.min(Math.round(amountKobo / 100), 300_00),
      paid_at: clock.now().toISOString(),
      metadata: '',
      customer: { customer_code: customer.customer_code },
      authorization: {
        receiver_bank_account_number: accountNumber,
        narration,
        sender_name: senderName,
        sender_bank: 'Zenith Bank',
        sender_bank_account_number: 'XXXXXX7310',
      },
    };
    transactions.push(transaction);
    emitEvent({ event: 'charge.success', data: transaction });
    return transaction;
  }

  function settleTransfer(reference, status) {
    const transfer = transfers.get(reference);
    transfer.status = status;
    if (status === 'success') {
      transfer.transferred_at = clock.now().toISOString();
    }
    if (STATUSES_WITH_EVENT.includes(status)) {
      emitEvent({ event: `transfer.${status}`, data: { ...transfer } });
    }
  }

  function getBalanceKobo() {
    return calculateBalanceKobo(transactions, [...transfers.values()]);
  }

  return {
    customers,
    recipients,
    transfers,
    transactions,
    generateId,
    decideIdentification,
    receiveCredit,
    settleTransfer,
    getBalanceKobo,
  };
}

export function calculateBalanceKobo(transactions, transfers) {
  const creditedKobo = transactions.reduce((sum, { amount, fees }) => sum + amount - fees, 0);
  const debitedKobo = transfers
    .filter(({ status }) => !REFUNDED_STATUSES.includes(status))
    .reduce((sum, transfer) => sum + transfer.amount + transfer.fee_charged, 0);
  return creditedKobo - debitedKobo;
}

export function generateCode(prefix) {
  return `${prefix}_${randomBytes(8).toString('hex')}`;
}
