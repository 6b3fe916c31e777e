import { calculateTransferFee } from '../../../src/adapters/paystack/transfer-fee.ts';
import { buildSuccess, sendRefusal } from './responses.ts';

export const RECIPIENT_NAME = 'CHINEDU OKAFOR';

const REFERENCE_PATTERN = /^[a-z0-9_-]{16,50}$/;
// The cursor has characters that need URL encoding.
const SECOND_PAGE_CURSOR = 'YmFu+/oy==';
const BANK_PAGES = [
  [
    { code: '058', name: 'GTBank', active: true, is_deleted: false },
    { code: '030', name: 'Inactive Bank', active: false, is_deleted: false },
    { code: '51244', name: 'Ibile MFB', active: true, is_deleted: null },
  ],
  [
    { code: '035A', name: 'ALAT by Wema', active: true, is_deleted: false },
    { code: '014', name: 'Deleted Bank', active: true, is_deleted: true },
    { code: '51244', name: 'Lagos State MFB', active: true, is_deleted: false },
  ],
];

export function registerTransferRoutes(server, records) {
  const { recipients, transfers } = records;

  server.get('/bank', async ({ query }, reply) => {
    if (query.next === undefined) {
      return buildSuccess(BANK_PAGES[0], { next: SECOND_PAGE_CURSOR });
    }
    return query.next === SECOND_PAGE_CURSOR
      ? buildSuccess(BANK_PAGES[1], { next: null })
      : sendRefusal(reply, 400, 'Invalid cursor');
  });

  server.get('/bank/resolve', async ({ query }, reply) =>
    isKnownAccount(query)
      ? buildSuccess({ account_number: query.account_number, account_name: RECIPIENT_NAME })
      : sendRefusal(reply, 422, 'Could not resolve account name'),
  );

  server.post('/transferrecipient', async ({ body }, reply) => {
    if (body.type !== 'nuban' || !isKnownAccount(body)) {
      return sendRefusal(reply, 400, 'Cannot resolve account');
    }
    const recipient = { ...body, recipient_code: `RCP_${body.bank_code}_${body.account_number}` };
    recipients.set(recipient.recipient_code, recipient);
    return reply.code(201).send(buildSuccess(recipient));
  });

  server.post('/transfer', async ({ body }, reply) => {
    const feeKobo = calculateTransferFee(body.amount);
    if (body.source !== 'balance' || !recipients.has(body.recipient) || !REFERENCE_PATTERN.test(body.reference)) {
      return sendRefusal(reply, 400, 'Source, recipient or reference is invalid', 'invalid_params');
    }
    if (transfers.has(body.reference)) {
      return sendRefusal(reply, 400, 'Reference already exists on a transfer', 'duplicate_transfer_reference');
    }
    if (body.amount + feeKobo > records.getBalanceKobo()) {
      return sendRefusal(reply, 400, 'Your balance is not enough', 'insufficient_balance');
    }
    const transfer = {
      ...body,
      id: records.generateId(),
      status: 'pending',
      fee_charged: feeKobo,
      transferred_at: null,
    };
    transfers.set(transfer.reference, transfer);
    return buildSuccess(transfer);
  });

  server.get('/transfer/verify/:reference', async ({ params }, reply) => {
    const transfer = transfers.get(params.reference);
    return transfer ? buildSuccess(transfer) : sendRefusal(reply, 404, 'Transfer not found');
  });
}

function isKnownAccount(account) {
  return account.account_number !== '0000000000' && BANK_PAGES.flat().some(({ code }) => code === account.bank_code);
}
