import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ActionBar } from '../../components/screen/action-bar';
import { useCloseScreen } from '../../components/screen/close-button';
import { DetailScreen } from '../../components/screen/detail-screen';
import { Summary } from '../../components/summary';
import { useConfirmation } from '../../components/use-confirmation';
import { useSession } from '../../session/use-session';
import { removeSubmission, type Submission } from './stored-submissions';
import { useSendTransfer } from './use-send-transfer';

interface UnconfirmedTransferScreenProps {
  submission: Submission;
  /** Whether a request for the transfer's status has finished without finding it. */
  hasChecked: boolean;
}

/** For a transfer whose request got no answer. A retry reuses its id, so it cannot pay twice. */
export function UnconfirmedTransferScreen({ submission, hasChecked }: UnconfirmedTransferScreenProps): ReactElement {
  const { storage } = useSession();
  const closeScreen = useCloseScreen();
  const confirmFirst = useConfirmation();
  const { sendTransfer, pinSheet } = useSendTransfer();
  const retryMutation = useMutation({ mutationFn: sendTransfer });
  const { id, accountName, amountKobo } = submission.request;
  const confirmDismissal = confirmFirst(
    {
      title: 'Stop checking?',
      message: 'If the transfer did go through, it will be in your Wallet. Look there before you send it again.',
      confirmLabel: 'Stop checking',
    },
    () => void removeSubmission(storage, id).then(closeScreen),
  );

  return (
    <DetailScreen
      title="Transfer"
      error={retryMutation.error}
      footer={
        hasChecked && (
          <ActionBar>
            <Button label="Stop checking" variant="secondary" requiresNetwork onPress={confirmDismissal} />
            <Button
              label="Try again"
              requiresNetwork
              isLoading={retryMutation.isPending}
              onPress={() => {
                retryMutation.mutate(submission);
              }}
            />
          </ActionBar>
        )
      }
    >
      <Summary
        avatar={{ icon: 'help', tone: 'warning' }}
        title={accountName}
        amountMinor={amountKobo}
        badge={{ label: 'Not confirmed', tone: 'warning' }}
        caption="Your connection dropped, and we're checking whether this transfer started. Trying again here is safe: it can't be paid twice."
      />
      {pinSheet}
    </DetailScreen>
  );
}
