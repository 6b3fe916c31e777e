import { addDays } from '@invoicing/domain/dates';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { IS_INCOME_CREDIT, type WalletTransactionRow } from '../wallet/transaction-queries.ts';

const MAX_AGE_DAYS = 7;

/** The external payments and incomes that no credit has been confirmed to duplicate. */
function selectManualRecords(profileId: string) {
  return sql`(
    select * from (
      select id as payment_id, null::uuid as income_id, invoice_id, amount_ngn_kobo, received_date as date
      from payments where profile_id = ${profileId} and source = 'external' and reversed_at is null
      union all
      select null, id, null, amount_ngn_kobo, date from incomes where profile_id = ${profileId}
    ) as records
    where coalesce(payment_id, income_id) not in (
      select coalesce(payment_id, income_id) from duplicate_questions where profile_id = ${profileId} and is_same_money
    )
  )`;
}

/** Opens a question when `credit` overpays an invoice with an external payment, or equals a recent manual record. */
export async function detectDuplicate(
  transaction: Transaction,
  { profileId, id, amountKobo, date }: WalletTransactionRow,
): Promise<void> {
  await sql`
    insert into duplicate_questions (profile_id, credit_id, payment_id, income_id)
    select ${profileId}, ${id}, payment_id, income_id from (
      select 1 as priority, manual.id as payment_id, null::uuid as income_id, manual.amount_ngn_kobo
      from payments as allocation
      join invoices on invoices.id = allocation.invoice_id and paid_minor > total_minor
      join payments as manual on manual.profile_id = ${profileId} and manual.invoice_id = invoices.id
      where allocation.profile_id = ${profileId} and allocation.wallet_transaction_id = ${id}
        and allocation.reversed_at is null and manual.wallet_transaction_id is null and manual.reversed_at is null
      union all
      (select 2, payment_id, income_id, amount_ngn_kobo from ${selectManualRecords(profileId)} as records
      where amount_ngn_kobo = ${amountKobo} and date between ${addDays(date, -MAX_AGE_DAYS)} and ${date} limit 1)
    ) as candidates
    order by priority, abs(amount_ngn_kobo - ${amountKobo}) limit 1
    on conflict (profile_id, credit_id) do update set payment_id = excluded.payment_id, income_id = excluded.income_id
    where duplicate_questions.is_same_money is null`.execute(transaction);
}

/** A question lapses once either of its records stops counting as income. */
export function selectOpenQuestions(database: Database, profileId: string) {
  return database
    .selectFrom('duplicateQuestions')
    .innerJoin('walletTransactions as credits', 'credits.id', 'creditId')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .leftJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .leftJoin('incomes', 'incomes.id', 'incomeId')
    .select(['creditId', 'paymentId', 'incomeId', 'payments.invoiceId', 'invoices.number as invoiceNumber'])
    .select(['credits.amountKobo as creditAmountKobo', 'counterpartyName as senderName'])
    .select(sql<number>`coalesce(payments.amount_ngn_kobo, incomes.amount_ngn_kobo)`.as('recordAmountKobo'))
    .select(sql<string>`coalesce(payments.received_date, incomes.date)`.as('recordDate'))
    .where('duplicateQuestions.profileId', '=', profileId)
    .where('isSameMoney', 'is', null)
    .where('payments.reversedAt', 'is', null)
    .where(sql<boolean>`(${IS_INCOME_CREDIT} or unallocated_kobo < amount_kobo)`)
    .orderBy('credits.sequenceNumber', 'desc');
}

export async function saveAnswer(
  transaction: Transaction,
  profileId: string,
  question: { creditId: string; paymentId: string | null; incomeId: string | null },
  isSameMoney: boolean,
): Promise<void> {
  await transaction
    .updateTable('duplicateQuestions')
    .set({ isSameMoney })
    .where('profileId', '=', profileId)
    .where('creditId', '=', question.creditId)
    .execute();
  if (isSameMoney) {
    // One record is the same money as at most one credit.
    await transaction
      .deleteFrom('duplicateQuestions')
      .where('profileId', '=', profileId)
      .where('isSameMoney', 'is', null)
      .where(sql`coalesce(payment_id, income_id)`, '=', question.paymentId ?? question.incomeId)
      .execute();
  }
}

/** New allocations make an open question, or the answer "same money", obsolete. The answer "different" stands. */
export async function withdrawQuestion(
  transaction: Transaction,
  { profileId, id }: WalletTransactionRow,
): Promise<void> {
  await transaction
    .deleteFrom('duplicateQuestions')
    .where('profileId', '=', profileId)
    .where('creditId', '=', id)
    .where('isSameMoney', 'is not', false)
    .execute();
}

export function findConfirmedDuplicate(
  database: Database,
  profileId: string,
  recordId: string,
): Promise<{ creditId: string } | undefined> {
  return database
    .selectFrom('duplicateQuestions')
    .select('creditId')
    .where('profileId', '=', profileId)
    .where('isSameMoney', '=', true)
    .where(sql`coalesce(payment_id, income_id)`, '=', recordId)
    .executeTakeFirst();
}
