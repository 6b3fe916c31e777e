import { authEndpoints } from '@invoicing/contract/auth';
import { transferAuthorizationEndpoints } from '@invoicing/contract/transfer-authorization';
import { type ApiList, type ApiMutation, useApiList, useApiMutation } from '../../api/hooks';

const { authorizeSession, changeTransferPin, resetTransferPin } = transferAuthorizationEndpoints;
const { listSessions, revokeSession } = authEndpoints;

export function useAuthorizeSession(): ApiMutation<typeof authorizeSession> {
  return useApiMutation(authorizeSession);
}

export function useChangeTransferPin(): ApiMutation<typeof changeTransferPin> {
  return useApiMutation(changeTransferPin);
}

export function useResetTransferPin(): ApiMutation<typeof resetTransferPin> {
  return useApiMutation(resetTransferPin);
}

export function useSessions(): ApiList<typeof listSessions> {
  return useApiList(listSessions, {});
}

export function useRevokeSession(): ApiMutation<typeof revokeSession> {
  return useApiMutation(revokeSession);
}
