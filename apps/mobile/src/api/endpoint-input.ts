import type { Endpoint } from '@invoicing/contract/endpoint';
import type { z } from 'zod';

type UrlValues = Record<string, string | number | boolean | null | undefined>;

export interface RequestInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
}

type InputPart<E extends Endpoint, SchemaKey extends string, Name extends string = SchemaKey> =
  E['schema'] extends Record<SchemaKey, infer Schema> ? Record<Name, z.input<Schema>> : unknown;

/** The `params`, `query` and `body` that the schemas of endpoint `E` accept. */
export type EndpointInput<E extends Endpoint> = RequestInput &
  InputPart<E, 'params'> &
  InputPart<E, 'body'> &
  Partial<InputPart<E, 'querystring', 'query'>>;

/** Empty query values are omitted and the others sorted, so equal requests have equal paths and share a cache entry. */
export function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestInput): string {
  const path = endpoint.url.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const queryString = Object.entries(query)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => new URLSearchParams({ [name]: String(value) }).toString())
    .sort()
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}
