import type { ErrorCode } from '@invoicing/contract/errors';

/** An expected refusal. The app shows its own text for `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message: string, fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** `fields` maps a field path to the message that the form shows under that field. */
export function createValidationError(fields: Record<string, string>): ApiError {
  return new ApiError('validation_failed', `Invalid request fields: ${Object.keys(fields).join(', ')}`, fields);
}

/** Another profile's record is indistinguishable from a missing one. */
export function requireFound<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return row;
}
