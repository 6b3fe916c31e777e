import { hash } from 'node:crypto';
import type { BankAccount } from '@invoicing/contract/banks';
import type { NewTransfer } from '@invoicing/contract/transfers';
import { getLagosDate } from '@invoicing/domain/dates';
import { ApiError } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BankingPartner } from '../../ports/banking-partner.ts';
import type { Session } from '../../session.ts';
import { resolveBankAccount } from '../banks/resolve-bank-account.ts';
import { createTransferExpense } from '../expenses/create-transfer-expense.ts';
import { requireTransferAuthorization } from '../transfer-authorization/require-authorization.ts';
import { postLedgerEntry } from '../wallet/post-ledger-entry.ts';
import { lockWallet, type WalletRow } from '../wallet/queries.ts';
import { insertWalletTransaction, type WalletTransactionRow } from '../wallet/transaction-queries.ts';
import { pollTransferJob } from './poll-transfer.ts';
import { findTransfer, insertTransfer } from './queries.ts';

function hashRequest(request: NewTransfer): string {
  // The schema fixes the order of the keys. Null and an omitted value are the same request.
  return hash(
    'sha256',
    JSON.stringify(request, (_key, value: unknown) => value ?? undefined),
  );
}

async function isRepeatedRequest(database: Database, profileId: string, request: NewTransfer): Promise<boolean> {
  const transfer = await findTransfer(database, profileId, request.id);
  if (transfer !== undefined && transfer.requestHash !== hashRequest(request)) {
    throw new ApiError('id_conflict', `transferId ${request.id} was submitted with other parameters`);
  }
  return transfer !== undefined;
}

/** Returns the recipient's account, provided that its name and the fee are what the user confirmed. */
async function resolveConfirmedAccount(bankingPartner: BankingPartner, request: NewTransfer): Promise<BankAccount> {
  const feeKobo = bankingPartner.calculateTransferFee(request.amountKobo);
  if (feeKobo !== request.feeKobo) {
    throw new ApiError('transfer_fee_changed', `feeKobo is ${feeKobo}, not ${request.feeKobo}`);
  }
  const account = await resolveBankAccount(bankingPartner, request);
  if (account.accountName !== request.accountName) {
    throw new ApiError('account_name_changed', 'accountName differs from the name that the bank reports');
  }
  return account;
}

function requireFunds(wallet: WalletRow | undefined, debitKobo: number): void {
  if (wallet?.status !== 'active') {
    throw new ApiError('wallet_not_active', `The wallet has status "${wallet?.status ?? 'none'}"`);
  }
  if (debitKobo > wallet.balanceKobo) {
    throw new ApiError(
      'insufficient_balance',
      `amountKobo plus feeKobo is ${debitKobo}, but balanceKobo is ${wallet.balanceKobo}`,
    );
  }
}

async function insertHeldTransfer(
  transaction: Transaction,
  profileId: string,
  request: NewTransfer & BankAccount,
  now: Date,
): Promise<WalletTransactionRow> {
  const { id, amountKobo, feeKobo, vendorId, note } = request;
  const createdAt = now.toISOString();
  const debit = await insertWalletTransaction(transaction, {
    id,
    profileId,
    direction: 'debit',
    status: 'pending',
    providerRef: id,
    amountKobo,
    feeKobo,
    vendorId,
    note,
    counterpartyName: request.accountName,
    counterpartyBank: request.bankName,
    counterpartyAccount: request.accountNumber,
    date: getLagosDate(now),
    createdAt,
  });
  if (debit === undefined) {
    throw new ApiError('not_found', `transferId ${id} belongs to another record`);
  }
  await postLedgerEntry(transaction, profileId, {
    walletTransactionId: id,
    entryType: 'hold',
    amountKobo: -(amountKobo + feeKobo),
    createdAt,
  });
  return debit;
}

export async function createTransfer(
  { database, bankingPartner, jobQueue, clock }: Dependencies,
  session: Session,
  request: NewTransfer,
): Promise<void> {
  const { profileId } = session;
  const { id, bankCode, accountNumber, accountName } = request;
  const { transfersBlockedUntil } = await requireTransferAuthorization(database, session);
  if (await isRepeatedRequest(database, profileId, request)) {
    return;
  }
  if (transfersBlockedUntil !== null && new Date(transfersBlockedUntil) > clock.now()) {
    throw new ApiError('transfers_blocked', `A PIN reset blocks transfers until ${transfersBlockedUntil}`);
  }
  const account = await resolveConfirmedAccount(bankingPartner, request);

  await database.transaction().execute(async (transaction) => {
    // The lock serializes the balance check, and the concurrent repetitions of one request.
    const wallet = await lockWallet(transaction, { profileId });
    if (await isRepeatedRequest(transaction, profileId, request)) {
      return;
    }
    requireFunds(wallet, request.amountKobo + request.feeKobo);

    const debit = await insertHeldTransfer(transaction, profileId, { ...request, ...account }, clock.now());
    await insertTransfer(transaction, {
      id,
      profileId,
      bankCode,
      accountNumber,
      accountName,
      requestHash: hashRequest(request),
    });
    if (request.expense) {
      await createTransferExpense(transaction, debit, request.expense);
    }
    await jobQueue.enqueueJob(transaction, pollTransferJob, { profileId, transferId: id, pollCount: 0 });
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  });
}
