import type { Wallet } from '@invoicing/contract/wallet';
import { canSubmitKyc } from '@invoicing/domain/kyc';
import type { ReactElement, ReactNode } from 'react';
import { BalanceCard } from '../../components/balance-card';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useLinkTo } from '../../components/use-link-to';

const CAPTIONS: Partial<Record<Wallet['status'], string>> = {
  none: 'Get your own account number',
  pending: 'Your account number is on its way',
  rejected: 'No account number yet',
  frozen: 'Frozen',
};

/** `children` is the card's first button. */
export function WalletCard({ wallet, children }: { wallet: Wallet; children?: ReactNode }): ReactElement {
  const linkTo = useLinkTo();
  const { status, bankName, accountNumber } = wallet;
  const account =
    status === 'active' && bankName !== null && accountNumber !== null ? { bankName, accountNumber } : undefined;

  return (
    <>
      <BalanceCard balanceKobo={wallet.balanceKobo} account={account} caption={CAPTIONS[status]}>
        {children}
        {status === 'none' ? (
          <Button label="Open wallet" variant="cardSecondary" requiresNetwork onPress={linkTo('/onboarding')} />
        ) : (
          <Button
            label="Transfer"
            icon="arrow-up"
            variant="cardSecondary"
            requiresNetwork
            isDisabled={status !== 'active'}
            onPress={linkTo('/transfers/new')}
          />
        )}
      </BalanceCard>
      <WalletNotice wallet={wallet} />
    </>
  );
}

function WalletNotice({ wallet }: { wallet: Wallet }): ReactElement | null {
  const linkTo = useLinkTo();
  const retryAction = canSubmitKyc(wallet, new Date())
    ? { label: 'Try again', requiresNetwork: true, onPress: linkTo('/onboarding') }
    : undefined;
  if (wallet.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title="We're checking your details"
        message="You can invoice and log expenses while you wait."
        action={retryAction}
      />
    );
  }
  if (wallet.status === 'rejected') {
    return (
      <Notice
        tone="danger"
        title="We couldn't open your wallet"
        message={wallet.rejectionReason ?? 'Check your details.'}
        action={retryAction}
      />
    );
  }
  return wallet.status === 'frozen' ? (
    <Notice
      tone="warning"
      title="Transfers are paused"
      message="Your wallet is being reviewed. Money that comes in still reaches it."
    />
  ) : null;
}
