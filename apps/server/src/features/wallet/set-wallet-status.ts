import type { Database } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { WalletKey, WalletRow } from './queries.ts';

/** Freezes or unfreezes a wallet that has an account. A frozen wallet receives credits and sends no transfer. */
export async function setWalletStatus(
  database: Database,
  key: WalletKey,
  status: 'frozen' | 'active',
): Promise<WalletRow | undefined> {
  const wallet = await database
    .updateTable('wallets')
    .set({ status })
    .where((expression) => expression.and(key))
    .where('status', 'in', ['active', 'frozen'])
    .returningAll()
    .executeTakeFirst();
  if (wallet !== undefined) {
    await publishEvent(database, wallet.profileId, { type: 'wallet.updated' });
  }
  return wallet;
}
