import { createContext, use } from 'react';
import type { Session } from './open-session';
import type { SessionManager, SessionState } from './session-manager';

interface SessionContextValue {
  state: SessionState;
  manager: SessionManager;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (value === null) {
    throw new Error('useSessionContext was called outside SessionProvider');
  }
  return value;
}

export function useSession(): Session {
  const { state } = useSessionContext();
  if (state.status !== 'signed_in') {
    throw new Error(`useSession was called with session status "${state.status}"`);
  }
  return state.session;
}
