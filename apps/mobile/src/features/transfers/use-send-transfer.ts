import type { NewTransfer } from '@invoicing/contract/transfers';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactNode } from 'react';
import { getErrorCode, isTransientError } from '../../api/api-error';
import { UserFacingError } from '../../api/error-messages';
import { useDependencies } from '../../dependencies';
import { useSession } from '../../session/use-session';
import { usePinPrompt } from '../security/use-pin-prompt';
import { useCreateTransfer } from './queries';
import { readSubmission, removeSubmission, storeSubmission, type Submission } from './stored-submissions';

interface TransferSender {
  /** Resolves when the server has the transfer or may have it. Rejects when this call certainly sent nothing. */
  sendTransfer: (submission: Submission) => Promise<void>;
  pinSheet: ReactNode;
}

function isOutcomeUnknown(error: unknown): boolean {
  // The server answers with these two codes before it writes anything.
  const errorCode = getErrorCode(error);
  return isTransientError(error) && errorCode !== 'partner_unavailable' && errorCode !== 'rate_limited';
}

export function useSendTransfer(): TransferSender {
  const { deviceAuthentication } = useDependencies();
  const { storage } = useSession();
  const createMutation = useCreateTransfer();
  const { requirePin, runAuthorized, pinSheet } = usePinPrompt();

  async function confirmIdentity({ amountKobo, accountName }: NewTransfer): Promise<void> {
    const result = await deviceAuthentication.authenticateUser(
      `Send ${formatMoneyShort(amountKobo)} to ${accountName}`,
    );
    if (result === 'unavailable') {
      await requirePin();
    } else if (result !== 'authenticated') {
      throw new UserFacingError('Confirm with your fingerprint, face or passcode to send this.');
    }
  }

  async function sendTransfer(submission: Submission): Promise<void> {
    const { request } = submission;
    await confirmIdentity(request);
    const isFirstAttempt = (await readSubmission(storage, request.id)) === undefined;
    await storeSubmission(storage, submission);
    try {
      await runAuthorized(() => createMutation.mutateAsync({ body: request }));
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        return;
      }
      if (isFirstAttempt) {
        await removeSubmission(storage, request.id);
      }
      throw error;
    }
  }

  return { sendTransfer, pinSheet };
}
