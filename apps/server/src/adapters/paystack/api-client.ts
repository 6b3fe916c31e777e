import { z } from 'zod';

import { PartnerUnavailableError } from '../../ports/banking-partner.ts';

const refusalSchema = z.object({ status: z.literal(false), message: z.string(), code: z.string().nullish() });

/** A 4xx response in Paystack's error format: the request had no effect. */
export interface Refusal {
  statusCode: number;
  message: string;
  code?: string | null;
}

interface ApiRequest<Body> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
  /** Declares only the fields that the caller reads, because Paystack's other fields vary in type. */
  responseSchema: z.ZodType<Body>;
}

type ApiResult<Body> = { body: Body; refusal: null } | { body: null; refusal: Refusal };

export interface ApiClient {
  /** Throws PartnerUnavailableError when the effect of the request is unknown. */
  tryRequest<Body>(request: ApiRequest<Body>): Promise<ApiResult<Body>>;
  /** Like tryRequest, but also throws PartnerUnavailableError for a refusal. */
  sendRequest<Body>(request: ApiRequest<Body>): Promise<Body>;
}

export interface ApiClientOptions {
  baseUrl: string;
  secretKey: string;
  timeoutMs: number;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function tryRequest<Body>(request: ApiRequest<Body>): Promise<ApiResult<Body>> {
    const { statusCode, json } = await fetchJson(options, request);
    if (statusCode < 300) {
      const result = request.responseSchema.safeParse(json);
      if (result.success) {
        return { body: result.data, refusal: null };
      }
      throw buildUnavailableError(request, `returned an unexpected body: ${z.prettifyError(result.error)}`);
    }
    const { data: refusal } = refusalSchema.safeParse(json);
    if (refusal && statusCode < 500 && statusCode !== 408 && statusCode !== 429) {
      return { body: null, refusal: { statusCode, message: refusal.message, code: refusal.code } };
    }
    throw buildUnavailableError(request, `returned status ${statusCode}`);
  }

  return {
    tryRequest,
    async sendRequest(request) {
      const result = await tryRequest(request);
      if (result.refusal) {
        throw buildRefusalError(result.refusal);
      }
      return result.body;
    },
  };
}

/** True when Paystack refused the request's values, as opposed to the secret key or the business's settings. */
export function isValidationRefusal({ statusCode }: Refusal): boolean {
  return statusCode === 400 || statusCode === 422;
}

export function buildRefusalError({ statusCode, message }: Refusal): PartnerUnavailableError {
  return new PartnerUnavailableError(`Paystack refused the request with status ${statusCode}: ${message}`);
}

async function fetchJson(
  { baseUrl, secretKey, timeoutMs }: ApiClientOptions,
  request: ApiRequest<unknown>,
): Promise<{ statusCode: number; json: unknown }> {
  const url = new URL(request.path, baseUrl);
  url.search = new URLSearchParams(request.query).toString();
  try {
    const response = await fetch(url, {
      method: request.method,
      headers: { authorization: `Bearer ${secretKey}`, ...(request.body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(request.body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A gateway's error page is HTML.
    return { statusCode: response.status, json: await response.json().catch(() => null) };
  } catch (error) {
    throw buildUnavailableError(request, `got no response: ${String(error)}`, error);
  }
}

function buildUnavailableError(request: ApiRequest<unknown>, detail: string, cause?: unknown): PartnerUnavailableError {
  return new PartnerUnavailableError(`Paystack ${request.method} ${request.path} ${detail}`, { cause });
}
