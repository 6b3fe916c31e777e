import type { Endpoint } from '@invoicing/contract/endpoint';
import { type ErrorCode, errorResponseSchema } from '@invoicing/contract/errors';
import type { z } from 'zod';
import { parseJson } from '../parse-json';
import { ApiError } from './api-error';

export type EndpointResult<E extends Endpoint> = E['schema'] extends { response: { 200: infer Schema } }
  ? z.output<Schema>
  : unknown;

interface HttpResponse {
  status: number;
  body: string;
}

/** The codes of responses without an error body: a download's, or a proxy's. */
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = { 413: 'payload_too_large', 429: 'rate_limited' };

export function createResponseError(endpoint: Endpoint, { status, body }: HttpResponse): ApiError {
  const error = errorResponseSchema.safeParse(parseJson(body)).data?.error;
  const code = error?.code ?? CODES_BY_STATUS[status];
  return new ApiError(
    code ? { kind: 'error_response', status, code, fields: error?.fields ?? {} } : { kind: 'invalid_response', status },
    `${endpoint.method} ${endpoint.url} returned status ${status}: ${error?.message ?? 'no error body'}`,
  );
}

export function parseResponse<E extends Endpoint>(endpoint: E, response: HttpResponse): EndpointResult<E>;
export function parseResponse(endpoint: Endpoint, { status, body }: HttpResponse): unknown {
  const schemasByStatus: Partial<Record<number, z.ZodType>> = endpoint.schema.response ?? {};
  const result = schemasByStatus[status]?.safeParse(parseJson(body));
  if (result === undefined) {
    throw createResponseError(endpoint, { status, body });
  }
  if (!result.success) {
    const message = `${endpoint.method} ${endpoint.url} returned a body that violates its schema: ${result.error.message}`;
    throw new ApiError({ kind: 'invalid_response', status }, message);
  }
  return result.data;
}
