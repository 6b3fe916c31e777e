import { createHttpClient } from './http-client.ts';
import { serverUrl } from './test-server.ts';

export function createApiClient(token) {
  return createHttpClient(serverUrl, token);
}

export const anonymousApiClient = createApiClient();
