import type { Database } from '../../database/database.ts';
import { publishEvent } from '../../database/publish-event.ts';
import { lockWallet, updateWallet, type WalletKey, type WalletRow } from './queries.ts';

/** Freezes or unfreezes a wallet that has an account. A frozen wallet receives credits and sends no transfer. */
export async function setWalletStatus(
  database: Database,
  key: WalletKey,
  status: 'frozen' | 'active',
): Promise<WalletRow | undefined> {
  return database.transaction().execute(async (transaction) => {
    const wallet = await lockWallet(transaction, key);
    if (wallet?.status !== 'active' && wallet?.status !== 'frozen') {
      return undefined;
    }
    await updateWallet(transaction, wallet.profileId, { status });
    await publishEvent(transaction, wallet.profileId, { type: 'wallet.updated' });
    return { ...wallet, status };
  });
}
