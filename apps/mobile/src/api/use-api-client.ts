import { createContext, use } from 'react';
import type { ApiClient } from './api-client';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiClientContext);
  if (apiClient === null) {
    throw new Error('useApiClient was called outside ApiClientContext');
  }
  return apiClient;
}
