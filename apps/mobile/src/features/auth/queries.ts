import { authEndpoints } from '@invoicing/contract/auth';
import { useApiMutation, type ApiMutation } from '../../api/hooks';

const { requestSignInCode, createSession } = authEndpoints;

export function useRequestSignInCode(): ApiMutation<typeof requestSignInCode> {
  return useApiMutation(requestSignInCode);
}

export function useCreateSession(): ApiMutation<typeof createSession> {
  return useApiMutation(createSession);
}
