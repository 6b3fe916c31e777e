import type { ErrorCode } from '@invoicing/contract/errors';

export type ApiFailure =
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'error_response'; status: number; code: ErrorCode; fields: Record<string, string> }
  // The body does not match the contract, as with a proxy's error page.
  | { kind: 'invalid_response'; status: number };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, message: string) {
    super(message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}

export function getErrorCode(error: unknown): ErrorCode | null {
  const failure = getFailure(error);
  return failure?.kind === 'error_response' ? failure.code : null;
}

/** Returns the server's validation messages by field path. They are in the user's words. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const failure = getFailure(error);
  return failure?.kind === 'error_response' ? failure.fields : {};
}

/** Whether the same request can succeed later. After such an error, a write may or may not have been applied. */
export function isTransientError(error: unknown): boolean {
  const failure = getFailure(error);
  if (failure?.kind === 'error_response') {
    return failure.status >= 500 || failure.code === 'rate_limited';
  }
  return failure !== null;
}
