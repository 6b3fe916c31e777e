import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/database.ts';

const MAX_ATTEMPT_COUNT = 5;

export async function replaceSignInCode(
  database: Database,
  code: { email: string; codeHmac: string; expiresAt: string },
): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Counts one attempt and returns the code's HMAC, or undefined when the address has no usable code. */
export async function consumeCodeAttempt(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string | undefined> {
  const code = await transaction
    .updateTable('signInCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', now.toISOString())
    .returning('codeHmac')
    .executeTakeFirst();
  return code?.codeHmac;
}

export async function deleteSignInCode(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now.toISOString()).execute();
}
