import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@invoicing/domain/dates';

import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { calculateHmac } from '../../secrets.ts';
import { consumeQuota } from '../quotas/queries.ts';
import { replaceSignInCode } from './sign-in-code-queries.ts';

const CODE_LIFETIME_MINUTES = 10;

export async function requestSignInCode(
  { config, database, mailer, logger, clock }: Dependencies,
  email: string,
): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await consumeQuota(database, 'sign_in_codes', email, now);
  await replaceSignInCode(database, {
    email,
    codeHmac: calculateHmac(config.hmacSecret, email, code),
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  });

  const content = await renderEmail({
    heading: `Your sign-in code is ${code}`,
    paragraphs: [
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ],
  });
  // Sent within the request, because a job would store the code in its payload.
  try {
    await mailer.sendEmail({ to: email, subject: `${code} is your sign-in code`, ...content });
  } catch (error) {
    logger.warn({ err: error }, 'A sign-in e-mail was not accepted');
    throw new ApiError('email_unavailable', 'The SMTP server did not accept the sign-in e-mail');
  }
}
