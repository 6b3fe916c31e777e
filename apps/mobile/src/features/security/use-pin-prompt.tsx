import { type ReactNode, useState } from 'react';
import { getErrorCode } from '../../api/api-error';
import { UserFacingError } from '../../api/error-messages';
import { PinSheet } from './pin-sheet';

interface PinPrompt {
  /** Rejects when the user cancels. */
  requirePin: () => Promise<void>;
  /** Calls `sendRequest`, and again after asking for the PIN if the server requires it of this session. */
  runAuthorized: <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;
  pinSheet: ReactNode;
}

export function usePinPrompt(): PinPrompt {
  const [prompt, setPrompt] = useState<{ onClose: (isAuthorized: boolean) => void } | null>(null);

  async function requirePin(): Promise<void> {
    const isAuthorized = await new Promise<boolean>((resolve) => {
      setPrompt({ onClose: resolve });
    });
    setPrompt(null);
    if (!isAuthorized) {
      throw new UserFacingError('Enter your transfer PIN to continue.');
    }
  }

  async function runAuthorized<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'transfer_authorization_required') {
        throw error;
      }
      await requirePin();
      return sendRequest();
    }
  }

  return { requirePin, runAuthorized, pinSheet: prompt && <PinSheet {...prompt} /> };
}
