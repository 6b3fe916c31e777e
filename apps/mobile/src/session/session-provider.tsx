import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createApiClient } from '../api/api-client';
import { createQueryClient } from '../api/query-client';
import { ApiClientContext } from '../api/use-api-client';
import { useDependencies } from '../dependencies';
import { ErrorScreen } from '../error-screen';
import { createSessionManager, type SessionState } from './session-manager';
import { revokeSignedOutToken } from './stored-credentials';
import { SessionContext } from './use-session';

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [state, setState] = useState<SessionState>({ status: 'restoring' });
  const [manager] = useState(() => createSessionManager(dependencies, setState));
  const [signedOutClients] = useState(() => ({
    apiClient: createApiClient(dependencies),
    queryClient: createQueryClient(),
  }));
  const contextValue = useMemo(() => ({ state, manager }), [state, manager]);

  useEffect(() => {
    void manager.restoreSession();
    return manager.stopSession;
  }, [manager]);

  useEffect(() => dependencies.networkStatus.subscribe(() => void revokeSignedOutToken(dependencies)), [dependencies]);

  if (state.status === 'restoring') {
    return null;
  }
  if (state.status === 'restore_failed') {
    return <ErrorScreen onRetry={() => void manager.restoreSession()} />;
  }
  const { apiClient, queryClient } = state.status === 'signed_in' ? state.session : signedOutClients;
  return (
    <SessionContext value={contextValue}>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
