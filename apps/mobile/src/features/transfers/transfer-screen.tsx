import type { WalletTransaction } from '@invoicing/contract/wallet';
import { formatMoney } from '@invoicing/domain/format-money';
import { isRefundedStatus, type TransferStatus } from '@invoicing/domain/transfer-status';
import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { formatAccountNumber } from '../../components/format-account-number';
import { formatTransactionTime } from '../../components/format-day';
import type { IconName } from '../../components/icon';
import { NoteCard } from '../../components/note-card';
import { ActionBar } from '../../components/screen/action-bar';
import { useCloseScreen } from '../../components/screen/close-button';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { Summary } from '../../components/summary';
import { useIncreaseFeedback } from '../../components/use-increase-feedback';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/use-session';
import { TRANSFER_BADGES } from '../wallet/transaction-row';
import { useTransfer, useTransferPdf } from './queries';
import { readSubmission, removeSubmission, type Submission } from './stored-submissions';
import { UnconfirmedTransferScreen } from './unconfirmed-transfer-screen';

export function TransferScreen({ transferId }: { transferId: string }): ReactElement {
  const { storage } = useSession();
  const transferQuery = useTransfer(transferId);
  const [submission, setSubmission] = useState<Submission>();
  useEffect(() => {
    void readSubmission(storage, transferId).then(setSubmission);
  }, [storage, transferId]);

  if (submission && transferQuery.data === undefined) {
    return <UnconfirmedTransferScreen submission={submission} hasChecked={transferQuery.isFetchedAfterMount} />;
  }
  return (
    <QueryScreen title="Transfer" query={transferQuery}>
      {(transfer) => <TransferResult transfer={transfer} submission={submission} />}
    </QueryScreen>
  );
}

const STATUS_MESSAGES: Record<TransferStatus, { icon: IconName; caption: string }> = {
  pending: { icon: 'time-outline', caption: "It's on its way. You can leave this screen; don't send it again." },
  success: { icon: 'checkmark', caption: 'The money has been sent.' },
  failed: { icon: 'close', caption: 'The money and the fee are back in your wallet.' },
  reversed: { icon: 'return-down-back', caption: 'The bank sent it back. The money and the fee are in your wallet.' },
};

/** The server has the transfer, so its receipt images can upload and the stored submission can go. */
function useCompleteSubmission(submission: Submission | undefined): void {
  const { dialogs } = useDependencies();
  const { storage, outbox } = useSession();
  useEffect(() => {
    async function completeSubmission({ request, images }: Submission): Promise<void> {
      if (request.expense) {
        await outbox.saveImages(request.expense.id, images).catch(() => {
          dialogs.showAlert({
            title: "We couldn't attach your receipt photos",
            message: 'Open the expense to add them again.',
          });
        });
      }
      await removeSubmission(storage, request.id);
    }
    if (submission) {
      void completeSubmission(submission);
    }
  }, [dialogs, outbox, storage, submission]);
}

function TransferResult({
  transfer,
  submission,
}: {
  transfer: WalletTransaction;
  submission: Submission | undefined;
}): ReactElement {
  const linkTo = useLinkTo();
  const closeScreen = useCloseScreen();
  const pdf = useTransferPdf();
  const { id, status, expenseId } = transfer;
  const { icon, caption } = STATUS_MESSAGES[status];
  const badge = TRANSFER_BADGES[status];
  useCompleteSubmission(submission);
  useIncreaseFeedback(submission && status === 'success' ? 1 : 0);

  return (
    <DetailScreen
      title="Transfer"
      error={pdf.error}
      footer={
        <ActionBar>
          {status === 'success' && (
            <Button
              label="Share proof"
              icon="share-outline"
              variant="secondary"
              requiresNetwork
              isLoading={pdf.pendingAction !== null}
              onPress={() => {
                pdf.shareFile({ params: { id }, fileName: `Transfer ${transfer.date}.pdf` });
              }}
            />
          )}
          <Button label="Done" onPress={closeScreen} />
        </ActionBar>
      }
    >
      <Summary
        avatar={{ icon, tone: badge.tone }}
        title={transfer.counterpartyName ?? undefined}
        amountMinor={transfer.amountKobo}
        badge={badge}
        caption={caption}
      />
      <ValueCard>
        <ValueRow label="Bank" value={transfer.counterpartyBank ?? ''} />
        <ValueRow label="Account number" value={formatAccountNumber(transfer.counterpartyAccount ?? '')} />
        <ValueRow label="Fee and stamp duty" value={formatMoney(transfer.feeKobo)} />
        <ValueRow label="Date" value={formatTransactionTime(transfer)} />
        <ValueRow label="Reference" value={`${id.slice(0, 8)}…`} copyValue={id} />
        {expenseId !== null && (
          <ValueRow
            label="Expense"
            value={isRefundedStatus(status) ? 'Review' : 'View'}
            valueColor="primary"
            onPress={linkTo(`/expenses/${expenseId}`)}
          />
        )}
      </ValueCard>
      <NoteCard title="Note" text={transfer.note} />
    </DetailScreen>
  );
}
