import { ERROR_STATUS_CODES, type ErrorResponse } from '@invoicing/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error.ts';
import { isForeignKeyViolation } from '../database/database.ts';
import { PartnerUnavailableError } from '../ports/banking-partner.ts';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Foreign keys include profile_id, so this is a reference to a missing record or to another profile's.
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', `A referenced record does not exist (${String(error.constraint)})`);
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', message);
  }
  if (statusCode === 429) {
    return new ApiError('rate_limited', message);
  }
  if (statusCode < 500) {
    return new ApiError('validation_failed', message);
  }
  if (error instanceof PartnerUnavailableError) {
    return new ApiError('partner_unavailable', 'The banking partner is unavailable');
  }
  return new ApiError('internal_error', 'The request failed unexpectedly');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = convertToApiError(error);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'A request failed');
  }
  void reply
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message, fields } } satisfies ErrorResponse);
}
