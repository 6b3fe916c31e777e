import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Database } from '../database/database.ts';

/** A payload holds ids only: it outlives the records that it names, and must never contain a secret. */
interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** How many of these jobs one process runs at once. The default is 1. */
  concurrency?: number;
}

/** A job runs at least once, and is retried with backoff while its handler throws. */
export interface JobQueue {
  /** With a transaction as `database`, the job exists only if that transaction commits. */
  enqueueJob<Payload extends object>(
    database: Database,
    job: JobDefinition<Payload>,
    payload: NoInfer<Payload>,
    options?: { delaySeconds: number },
  ): Promise<void>;
  startWorker<Payload>(job: JobDefinition<Payload>, handleJob: (payload: Payload) => Promise<void>): Promise<void>;
  /** `cronExpression` is in Lagos time. One server process runs each occurrence. */
  scheduleJob(name: string, cronExpression: string, handleJob: () => Promise<unknown>): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

const QUEUE_OPTIONS = {
  notify: true,
  // The delay doubles up to 15 minutes, so the retries span about three days.
  retryLimit: 300,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 15 * 60,
  // The job of a killed process is retried after one missed heartbeat.
  heartbeatSeconds: 10,
};

const WORKER_OPTIONS = { notifyPollingIntervalSeconds: 2, burstWhenBatchFull: true };

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 10,
  });
  boss.on('error', (error) => {
    logger.warn({ err: error }, 'A job queue operation failed');
  });
  await boss.start();

  async function startQueue(
    name: string,
    handleData: (data: unknown) => Promise<unknown>,
    localConcurrency = 1,
  ): Promise<void> {
    await boss.createQueue(name, QUEUE_OPTIONS);
    await boss.work(name, { ...WORKER_OPTIONS, localConcurrency }, async ([job]) => {
      try {
        await handleData(job?.data);
      } catch (error) {
        logger.warn({ err: error, jobName: name, jobId: job?.id }, 'A job failed');
        throw error;
      }
    });
  }

  return {
    async enqueueJob(database, job, payload, options) {
      await boss.send(job.name, payload, { db: fromKysely(database), startAfter: options?.delaySeconds });
    },
    startWorker: (job, handleJob) =>
      startQueue(job.name, (data) => handleJob(job.payloadSchema.parse(data)), job.concurrency),
    async scheduleJob(name, cronExpression, handleJob) {
      await startQueue(name, handleJob);
      // The next occurrence supersedes a failed one.
      await boss.schedule(name, cronExpression, null, { tz: 'Africa/Lagos', retryLimit: 2 });
    },
    stop: () => boss.stop(),
  };
}
