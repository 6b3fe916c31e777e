import { z } from 'zod';

/** The local database of `npm run dev`. The production server has no default. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/invoicing_dev';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

export const portSchema = z.coerce.number().int().min(0).max(65_535);

/** The variables of the production server. .env.example describes each. */
export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_BASE_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TRUST_PROXY: z.string().optional(),
  MEDIA_DIRECTORY: z.string(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  HMAC_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM_ADDRESS: z.email('must be an e-mail address'),
  PAYSTACK_BASE_URL: httpUrlSchema,
  PAYSTACK_SECRET_KEY: z.string().regex(/^sk_\w+$/, 'must be a secret key that starts with sk_'),
  PAYSTACK_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'must start with whsec_').optional(),
  PAYSTACK_PREFERRED_BANK: z.string().default('wema-bank'),
  PAYSTACK_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** For entry points. Names every missing or invalid variable, never its value, and then exits. Blank counts as missing. */
export function readEnvironmentOrExit<Variables>(schema: z.ZodType<Variables>): Variables {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  console.error('The configuration is invalid (see .env.example):');
  for (const issue of result.error.issues) {
    const name = String(issue.path[0]);
    console.error(`  ${name}: ${name in variables ? issue.message : 'is missing'}`);
  }
  process.exit(1);
}
