import type { Profile } from '@invoicing/contract/profile';
import { sql, type Updateable } from 'kysely';
import { requireFound } from '../../api-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { Profiles, WalletStatus } from '../../database/schema.generated.ts';

const KYC_STATUSES: Record<WalletStatus, Profile['kycStatus']> = {
  pending: 'pending',
  rejected: 'rejected',
  active: 'active',
  frozen: 'active',
  closed: 'active',
};

export async function getProfile(database: Database, profileId: string): Promise<Profile> {
  const row = await database
    .selectFrom('profiles')
    .leftJoin('wallets', 'wallets.profileId', 'profiles.id')
    .selectAll('profiles')
    .select('wallets.status as walletStatus')
    .where('profiles.id', '=', profileId)
    .executeTakeFirst();
  const { walletStatus, ...profile } = requireFound(row, `profileId ${profileId}`);
  return { ...profile, kycStatus: walletStatus === null ? 'none' : KYC_STATUSES[walletStatus] };
}

/** Returns the id of the profile with this e-mail address, which is created if there is none. */
export async function upsertProfile(database: Database, email: string, now: Date): Promise<string> {
  const { id } = await database
    .insertInto('profiles')
    .values({ email, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ createdAt: sql`profiles.created_at` }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The lock does not block inserts that reference the profile. */
export async function lockProfile(transaction: Transaction, profileId: string): Promise<Omit<Profile, 'kycStatus'>> {
  const row = await transaction
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', profileId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(row, `profileId ${profileId}`);
}

export async function updateProfile(
  database: Database,
  profileId: string,
  changes: Updateable<Profiles>,
): Promise<void> {
  await database
    .updateTable('profiles')
    .set({ ...changes, id: profileId })
    .where('id', '=', profileId)
    .execute();
}

export async function findProfileEmail(database: Database, profileId: string): Promise<string | undefined> {
  const profile = await database.selectFrom('profiles').select('email').where('id', '=', profileId).executeTakeFirst();
  return profile?.email;
}

/** The records that reference clients, projects or vendors go first. The other tables cascade from the profile. */
export async function deleteProfileRow(transaction: Transaction, profileId: string): Promise<void> {
  for (const table of ['expenses', 'incomes', 'invoices', 'recurringInvoices'] as const) {
    await transaction.deleteFrom(table).where('profileId', '=', profileId).execute();
  }
  await transaction.deleteFrom('profiles').where('id', '=', profileId).execute();
}
