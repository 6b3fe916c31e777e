import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../../session/use-session';
import { findSubmittedTransferId } from './stored-submissions';

/** After a restart, opens the transfer whose outcome the user has not seen. */
export function useTransferRecovery(): void {
  const { storage } = useSession();
  useEffect(() => {
    void findSubmittedTransferId(storage).then((transferId) => {
      if (transferId !== undefined) {
        router.navigate(`/transfers/${transferId}`);
      }
    });
  }, [storage]);
}
