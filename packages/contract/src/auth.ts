import { z } from 'zod';

import { defineEndpoints, NO_AUTHENTICATION, NO_CONTENT } from './endpoint.ts';
import { allowBlank, emailSchema, idSchema, nameSchema, timestampSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { profileSchema } from './profile.ts';

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the 6-digit code')
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
  deviceName: allowBlank(nameSchema),
});

export type SignIn = z.infer<typeof signInSchema>;

const sessionSummarySchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  isTransferAuthorized: z.boolean(),
  lastUsedAt: timestampSchema,
  createdAt: timestampSchema,
});

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const authEndpoints = defineEndpoints({
  requestSignInCode: {
    method: 'POST',
    url: '/auth/codes',
    schema: {
      summary: 'E-mail a sign-in code',
      security: NO_AUTHENTICATION,
      body: signInCodeRequestSchema,
      response: NO_CONTENT,
    },
  },
  createSession: {
    method: 'POST',
    url: '/auth/sessions',
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      security: NO_AUTHENTICATION,
      body: signInSchema,
      response: { 200: z.object({ token: z.string(), profile: profileSchema }) },
    },
  },
  listSessions: {
    method: 'GET',
    url: '/auth/sessions',
    schema: {
      summary: 'List sessions',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(sessionSummarySchema) },
    },
  },
  revokeSession: {
    method: 'DELETE',
    url: '/auth/sessions/:id',
    schema: {
      summary: 'Revoke a session',
      params: z.object({ id: z.union([z.literal('current'), idSchema]) }),
      response: NO_CONTENT,
    },
  },
});
