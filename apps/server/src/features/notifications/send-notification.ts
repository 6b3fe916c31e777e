import type { Wallet, WalletTransaction } from '@invoicing/contract/wallet';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { PushNotification } from '../../ports/push-sender.ts';
import { getWallet } from '../wallet/queries.ts';
import { getWalletTransaction } from '../wallet/transaction-queries.ts';
import { deletePushTokens, listPushTokens } from './queries.ts';

export const sendNotificationJob = {
  name: 'send-notification',
  // walletTransactionId names a credit or a refunded transfer. Null reports the KYC result.
  payloadSchema: z.object({ profileId: z.string(), walletTransactionId: z.string().nullable() }),
};

function describeTransaction({ id, direction, amountKobo, counterpartyName }: WalletTransaction): PushNotification {
  const amount = formatMoneyShort(amountKobo);
  if (direction === 'credit') {
    const body = counterpartyName === null ? 'It is in your wallet.' : `From ${counterpartyName}`;
    return { title: `${amount} received`, body, path: `/credits/${id}` };
  }
  return { title: 'Transfer failed', body: `${amount} and the fee are back in your wallet.`, path: `/transfers/${id}` };
}

function describeKycResult({ status }: Wallet): PushNotification | undefined {
  if (status === 'active') {
    return {
      title: 'Your wallet is ready',
      body: 'Clients can now pay into your own account number.',
      path: '/wallet',
    };
  }
  return status === 'rejected'
    ? { title: "We couldn't open your wallet", body: 'See why, and try again.', path: '/wallet' }
    : undefined;
}

export async function sendNotification(
  { database, pushSender, clock }: Dependencies,
  profileId: string,
  walletTransactionId: string | null,
): Promise<void> {
  const pushTokens = await listPushTokens(database, profileId, clock.now());
  if (pushTokens.length === 0) {
    return;
  }
  const notification =
    walletTransactionId === null
      ? describeKycResult(await getWallet(database, profileId))
      : describeTransaction(await getWalletTransaction(database, profileId, walletTransactionId));
  if (notification !== undefined) {
    const { unregisteredTokens } = await pushSender.sendNotification(pushTokens, notification);
    await deletePushTokens(database, unregisteredTokens);
  }
}
