import { z } from 'zod';
import { idSchema, yearSchema } from './fields.ts';

/** One HTTP operation, in the shape of Fastify's route options. The server adds a handler; the app calls it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  schema: {
    summary: string;
    /** Every endpoint requires a session unless this is NO_AUTHENTICATION. */
    security?: typeof NO_AUTHENTICATION;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    /** The content types of a request or a response that is not JSON. */
    consumes?: readonly string[];
    produces?: readonly string[];
    response?: { 200: z.ZodType } | typeof NO_CONTENT;
  };
}

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(endpoints: Endpoints): Endpoints {
  return endpoints;
}

export const NO_AUTHENTICATION = [] as const;

export const NO_CONTENT = { 204: z.undefined() };

export const idParamsSchema = z.object({ id: idSchema });

export const yearParamsSchema = z.object({ year: yearSchema });
