import { authEndpoints } from '@invoicing/contract/auth';
import { z } from 'zod';
import { createApiClient } from '../api/api-client';
import { isTransientError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import { parseJson } from '../parse-json';

const CREDENTIALS_KEY = 'credentials';
const SIGNED_OUT_TOKEN_KEY = 'signed-out-token';

const credentialsSchema = z.object({ token: z.string(), profileId: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials({ secureStorage }: Dependencies): Promise<Credentials | undefined> {
  // Android cannot decrypt the value after its Keystore key is lost. Signing in again replaces both.
  const value = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null);
  return credentialsSchema.safeParse(parseJson(value)).data;
}

export function writeCredentials({ secureStorage }: Dependencies, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials({ secureStorage }: Dependencies): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

/** Sign-out works offline, so `token` is kept until the server has revoked it and stopped its push notifications. */
export function scheduleRevocation({ secureStorage }: Dependencies, token: string): Promise<void> {
  return secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
}

export async function revokeSignedOutToken(dependencies: Dependencies): Promise<void> {
  const token = await dependencies.secureStorage.getItem(SIGNED_OUT_TOKEN_KEY);
  if (token === null) {
    return;
  }
  try {
    await createApiClient(dependencies, { token }).request(authEndpoints.revokeSession, { params: { id: 'current' } });
  } catch (error) {
    if (isTransientError(error)) {
      return;
    }
  }
  await dependencies.secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
}
