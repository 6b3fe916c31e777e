import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { LedgerEntryType } from '../../database/schema.generated.ts';

interface LedgerEntry {
  walletTransactionId: string;
  entryType: LedgerEntryType;
  /** Negative for a hold. */
  amountKobo: number;
  createdAt: string;
}

/** The only way to change a balance. The caller holds the wallet's lock. */
export async function postLedgerEntry(
  transaction: Transaction,
  profileId: string,
  { walletTransactionId, entryType, amountKobo, createdAt }: LedgerEntry,
): Promise<void> {
  await sql`
    with wallet as (
      update wallets set balance_kobo = balance_kobo + ${amountKobo} where profile_id = ${profileId}
      returning balance_kobo
    )
    insert into ledger_entries (profile_id, wallet_transaction_id, entry_type, amount_kobo, created_at, balance_after_kobo)
    values (
      ${profileId}, ${walletTransactionId}, ${entryType}, ${amountKobo}, ${createdAt}, (select balance_kobo from wallet)
    )
  `.execute(transaction);
}
