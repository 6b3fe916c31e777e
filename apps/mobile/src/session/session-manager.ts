import { profileEndpoints, type Profile } from '@invoicing/contract/profile';
import { cacheRecord } from '../api/query-client';
import type { Dependencies } from '../dependencies';
import { openSession, type Session } from './open-session';
import {
  readCredentials,
  removeCredentials,
  revokeSignedOutToken,
  scheduleRevocation,
  writeCredentials,
  type Credentials,
} from './stored-credentials';

export type SessionState =
  | { status: 'restoring' | 'restore_failed' | 'signed_out' | 'expired' }
  | { status: 'signed_in'; session: Session; shouldStartOnboarding: boolean };

export interface SessionManager {
  restoreSession: () => Promise<void>;
  signIn: (token: string, profile: Profile) => Promise<void>;
  /** Erases the data of `session` from the phone, also when that session has expired meanwhile. */
  signOut: (session: Session) => Promise<void>;
  /** Stops the current session's background work and leaves its stored data. */
  stopSession: () => void;
}

export function createSessionManager(
  dependencies: Dependencies,
  setState: (state: SessionState) => void,
): SessionManager {
  let currentSession: Session | null = null;

  function stopSession(): void {
    currentSession?.stopSession();
    currentSession = null;
  }

  async function expireSession(session: Session): Promise<void> {
    // A late 401 for an earlier session must not end the current one.
    if (session === currentSession) {
      stopSession();
      setState({ status: 'expired' });
      await Promise.all([removeCredentials(dependencies), session.eraseCache()]);
    }
  }

  async function startSession(credentials: Credentials, profile?: Profile): Promise<void> {
    const session = await openSession(dependencies, credentials, () => void expireSession(session));
    stopSession();
    currentSession = session;
    if (profile) {
      cacheRecord(session.queryClient, profileEndpoints.getProfile, profile);
    }
    setState({ status: 'signed_in', session, shouldStartOnboarding: profile?.kycStatus === 'none' });
  }

  return {
    stopSession,

    async restoreSession() {
      const credentials = await readCredentials(dependencies);
      if (credentials === undefined) {
        setState({ status: 'signed_out' });
        return;
      }
      await startSession(credentials).catch(() => {
        setState({ status: 'restore_failed' });
      });
    },

    async signIn(token, profile) {
      const credentials = { token, profileId: profile.id };
      await writeCredentials(dependencies, credentials);
      await startSession(credentials, profile);
      void revokeSignedOutToken(dependencies);
    },

    async signOut(session) {
      await scheduleRevocation(dependencies, session.token);
      await removeCredentials(dependencies);
      stopSession();
      setState({ status: 'signed_out' });
      void revokeSignedOutToken(dependencies);
      await session.eraseAllData();
    },
  };
}
