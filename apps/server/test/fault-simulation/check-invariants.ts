import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { getReceiptPath } from '../../src/features/files/delete-files.ts';
import { getWallet } from '../../src/features/wallet/queries.ts';
import { calculateBalanceKobo } from '../paystack/simulator/records.ts';

/** Each query returns the rows that violate its rule. */
const DATABASE_RULES = {
  'a balance equals its ledger': sql`select profile_id from wallets
    where balance_kobo <> (select coalesce(sum(amount_kobo), 0) from ledger_entries where profile_id = wallets.profile_id)`,
  'each entry has the running balance, which was never negative': sql`select id from (
      select *, sum(amount_kobo) over (partition by profile_id order by id) as running_kobo from ledger_entries
    ) as entries where running_kobo <> balance_after_kobo or running_kobo < 0`,
  'a transaction has one entry, and one more when it was refunded': sql`select id from wallet_transactions as transactions
    where (select count(*) from ledger_entries
      where profile_id = transactions.profile_id and wallet_transaction_id = transactions.id
    ) <> case when status = 'success' then 1 else 2 end`,
  'nothing is pending': sql`select id from wallet_transactions where status = 'pending'
    union all select id from expenses where status = 'pending'`,
  'a credit equals its payments plus its unallocated part': sql`select id from wallet_transactions as credits
    where direction = 'credit' and amount_kobo - unallocated_kobo <> (
      select coalesce(sum(amount_ngn_kobo), 0) from payments where wallet_transaction_id = credits.id and reversed_at is null)`,
  "an invoice's paid amount equals its payments": sql`select id from invoices where paid_minor <> (
    select coalesce(sum(amount_minor), 0) from payments where invoice_id = invoices.id and reversed_at is null)`,
  "each payment's receipt was e-mailed": sql`select id from payments left join receipts on payment_id = id
    where reversed_at is null and sent_at is null`,
};

async function checkUser({ database, simulator }, user) {
  const rows = await database.selectFrom('walletTransactions').selectAll().where('profileId', '=', user.id).execute();
  const partnerCredits = simulator.transactions.filter(({ customer }) => customer.customer_code === user.customerCode);
  const credits = rows.filter(({ direction }) => direction === 'credit');
  assert.deepEqual(
    credits.map((credit) => credit.providerRef).sort(),
    partnerCredits.map((credit) => credit.reference).sort(),
    'each credit is recorded once',
  );
  assert.ok(
    user.acceptedTransferIds.isSubsetOf(new Set(rows.map(({ id }) => id))),
    'each accepted transfer is recorded',
  );

  const partnerTransfers = rows.flatMap(({ id }) => simulator.transfers.get(id) ?? []);
  const { balanceKobo } = await getWallet(database, user.id);
  assert.equal(
    balanceKobo,
    calculateBalanceKobo(partnerCredits, partnerTransfers),
    "a balance equals the partner's records",
  );
}

async function checkPayouts({ database, simulator }) {
  const rows = await database
    .selectFrom('walletTransactions')
    .select('id')
    .where('direction', '=', 'debit')
    .where('status', '=', 'success')
    .execute();
  const payouts = [...simulator.transfers.values()].filter(({ status }) => status === 'success');
  assert.deepEqual(
    payouts.map(({ reference }) => reference).sort(),
    rows.map(({ id }) => id).sort(),
    'each payout is one successful transfer',
  );
}

function checkLogs({ logLines, environment }, users) {
  // A constraint is the last defense. Reaching one, or a deadlock, means that a lock or a check is missing.
  assert.deepEqual(
    logLines.filter((line) => /"code":"(23\d{3}|40P01)"/.test(line)).slice(0, 1),
    [],
    'no statement violated a constraint or deadlocked',
  );

  const loggedWords = new Set(logLines.flatMap((line) => line.split(/[^\w.-]+/)));
  const secrets = [...users.flatMap((user) => user.secrets), environment.HMAC_SECRET, environment.PAYSTACK_SECRET_KEY];
  assert.deepEqual(
    secrets.filter((secret) => loggedWords.has(secret)),
    [],
    'no secret is logged',
  );
}

export async function checkInvariants(cluster, users) {
  for (const user of users) {
    await checkUser(cluster, user);
  }
  for (const [rule, query] of Object.entries(DATABASE_RULES)) {
    assert.deepEqual((await query.execute(cluster.database)).rows, [], rule);
  }
  for (const { profileId, paymentId } of await cluster.database.selectFrom('receipts').selectAll().execute()) {
    const storagePath = getReceiptPath(profileId, paymentId);
    assert.ok(fs.existsSync(path.join(cluster.environment.MEDIA_DIRECTORY, storagePath)), 'each receipt has its file');
  }
  await checkPayouts(cluster);
  checkLogs(cluster, users);
}
