import { MIN_TRANSFER_KOBO } from '@invoicing/contract/transfers';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { NoteCard } from '../../components/note-card';
import { Notice } from '../../components/notice';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useLinkTo } from '../../components/use-link-to';
import { useSignOut } from '../../session/use-sign-out';
import { useDeleteProfile } from '../profile/queries';
import { usePinPrompt } from '../security/use-pin-prompt';
import { useTransferFee } from '../transfers/queries';
import { useWallet } from '../wallet/queries';

export function DeleteAccountScreen(): ReactElement {
  const walletQuery = useWallet();
  const feeQuery = useTransferFee(MIN_TRANSFER_KOBO);
  return (
    <QueryScreen title="Delete account" query={walletQuery}>
      {({ balanceKobo }) => (
        <QueryScreen title="Delete account" query={feeQuery}>
          {({ feeKobo }) => (
            <AccountDeletion balanceKobo={balanceKobo} isTransferable={balanceKobo >= MIN_TRANSFER_KOBO + feeKobo} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function AccountDeletion({
  balanceKobo,
  isTransferable,
}: {
  balanceKobo: number;
  isTransferable: boolean;
}): ReactElement {
  const linkTo = useLinkTo();
  const confirmFirst = useConfirmation();
  const deleteMutation = useDeleteProfile();
  const { signOut } = useSignOut();
  const { runAuthorized, pinSheet } = usePinPrompt();
  const remainderText =
    balanceKobo > 0
      ? `You will lose the ${formatMoney(balanceKobo)} in your wallet, which is too small to transfer. `
      : '';
  const confirmDeletion = confirmFirst(
    {
      title: 'Delete your account?',
      message: `${remainderText}You can't undo this.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => {
      // The screen shows the error of the mutation.
      runAuthorized(() => deleteMutation.mutateAsync({})).then(signOut, () => undefined);
    },
  );

  return (
    <DetailScreen
      title="Delete account"
      error={deleteMutation.error}
      footer={
        <ActionBar>
          <Button
            label="Delete my account"
            variant="danger"
            requiresNetwork
            isDisabled={isTransferable}
            isLoading={deleteMutation.isPending}
            onPress={confirmDeletion}
          />
        </ActionBar>
      }
    >
      {isTransferable && (
        <Notice
          tone="danger"
          title={`You still have ${formatMoney(balanceKobo)}`}
          message="Move it out of your wallet first."
          action={{ label: 'Transfer', requiresNetwork: true, onPress: linkTo('/transfers/new') }}
        />
      )}
      <Notice
        tone="warning"
        title="Export your records first"
        message="The law says you must keep tax records for six years."
        action={{ label: 'Export', onPress: linkTo('/exports') }}
      />
      <NoteCard
        title="What is erased"
        text="Your clients, invoices, expenses, receipts and photos. Your account number closes and your invoice links stop working."
      />
      <NoteCard
        title="What we must keep"
        text="Your legal name and your wallet's transactions, for five years, under anti-money-laundering law."
      />
      {pinSheet}
    </DetailScreen>
  );
}
