import { sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { type Quota, type QuotaName, QUOTAS } from './quotas.ts';

/** Atomically counts one use by `subject`. Returns false when none is left. */
export async function tryConsumeQuota(
  database: Database,
  quotaName: QuotaName,
  subject: string,
  now: Date,
): Promise<boolean> {
  const { limit, windowMs, isLockout }: Quota = QUOTAS[quotaName];
  const isExpired = sql`quota_usage.resets_at <= ${now}`;
  const startsLockout = sql`${isLockout} and quota_usage.used_count + 1 = ${limit}`;
  const usage = await database
    .insertInto('quotaUsage')
    .values({ subject, quotaName, usedCount: 1, resetsAt: new Date(now.getTime() + windowMs).toISOString() })
    .onConflict((conflict) =>
      conflict
        .columns(['subject', 'quotaName'])
        .doUpdateSet({
          usedCount: sql`case when ${isExpired} then 1 else quota_usage.used_count + 1 end`,
          resetsAt: sql`case when ${isExpired} or ${startsLockout} then excluded.resets_at else quota_usage.resets_at end`,
        })
        .where(sql<boolean>`${isExpired} or quota_usage.used_count < ${limit}`),
    )
    .returning('usedCount')
    .executeTakeFirst();
  return usage !== undefined;
}

export async function consumeQuota(
  database: Database,
  quotaName: QuotaName,
  subject: string,
  now: Date,
): Promise<void> {
  if (!(await tryConsumeQuota(database, quotaName, subject, now))) {
    const { limit, windowMs, errorCode } = QUOTAS[quotaName];
    throw new ApiError(errorCode, `The quota "${quotaName}" of ${limit} uses in ${windowMs} ms is exhausted`);
  }
}

/** Takes back one use, for a quota that counts failures and was consumed before the outcome was known. */
export async function refundQuota(database: Database, quotaName: QuotaName, subject: string): Promise<void> {
  await database
    .updateTable('quotaUsage')
    .set({ usedCount: sql`greatest(used_count - 1, 0)` })
    .where('subject', '=', subject)
    .where('quotaName', '=', quotaName)
    .execute();
}

export async function resetQuota(database: Database, quotaName: QuotaName, subject: string): Promise<void> {
  await database.deleteFrom('quotaUsage').where('subject', '=', subject).where('quotaName', '=', quotaName).execute();
}

export async function deleteExpiredQuotaUsage(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('quotaUsage').where('resetsAt', '<=', now.toISOString()).execute();
}
