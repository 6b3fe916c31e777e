import type { Wallet } from '@invoicing/contract/wallet';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { PaginatedList } from '../../components/paginated-list';
import { QueryBoundary } from '../../components/query-boundary';
import { TabScreen } from '../../components/screen/tab-screen';
import { SectionHeading } from '../../components/section-heading';
import { useDependencies } from '../../dependencies';
import { NotificationOffer } from '../notifications/notification-offer';
import { useWallet, useWalletTransactions } from './queries';
import { TransactionRow } from './transaction-row';
import { WalletCard } from './wallet-card';

export function WalletScreen(): ReactElement {
  const walletQuery = useWallet();
  const transactionsQuery = useWalletTransactions();
  return (
    <TabScreen title="Wallet">
      <QueryBoundary query={walletQuery}>
        {(wallet) => (
          <PaginatedList
            query={transactionsQuery}
            header={<WalletHeader wallet={wallet} />}
            renderItem={(transaction) => <TransactionRow transaction={transaction} />}
            emptyState={
              <EmptyState
                icon="swap-vertical-outline"
                title="No transactions yet"
                message="When a client pays into your account number, it shows here."
              />
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

function WalletHeader({ wallet }: { wallet: Wallet }): ReactElement {
  const { sharing } = useDependencies();
  const accountText = [wallet.accountName, wallet.bankName, wallet.accountNumber].join('\n');
  return (
    <>
      <WalletCard wallet={wallet}>
        {wallet.status === 'active' && (
          <Button
            label="Share"
            accessibilityLabel="Share account details"
            icon="share-outline"
            variant="cardPrimary"
            onPress={() => void sharing.shareText(accountText)}
          />
        )}
      </WalletCard>
      {wallet.status !== 'none' && <NotificationOffer />}
      <SectionHeading title="Transactions" />
    </>
  );
}
