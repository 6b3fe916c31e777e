import { sql } from 'kysely';
import { vi } from 'vitest';
import { bankingPartner, database } from './test-server.ts';

async function isQueueIdle() {
  await bankingPartner.waitForWebhooks();
  const { rows } = await sql`
    select from pgboss.job where state <= 'active' and start_after <= now() and name !~ '^__pgboss__'
  `.execute(database);
  return rows.length === 0;
}

/** Waits for the jobs that are running or due, and for the webhooks that they cause. */
export async function waitForJobs() {
  await vi.waitUntil(isQueueIdle, { timeout: 30_000, interval: 20 });
  await bankingPartner.waitForWebhooks();
}

/** Runs the delayed jobs and the pending retries now. The job queue follows PostgreSQL's clock, not the fake. */
export async function runDelayedJobs() {
  await waitForJobs();
  await sql`update pgboss.job set start_after = now() where state < 'active'`.execute(database);
  await waitForJobs();
}
