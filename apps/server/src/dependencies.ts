import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { JobQueue } from './jobs/job-queue.ts';
import type { BankingPartner } from './ports/banking-partner.ts';
import type { Clock } from './ports/clock.ts';
import type { FileStorage } from './ports/file-storage.ts';
import type { Mailer } from './ports/mailer.ts';
import type { PushSender } from './ports/push-sender.ts';

/** What an entry point constructs, and closes after the server. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  jobQueue: JobQueue;
  bankingPartner: BankingPartner;
  mailer: Mailer;
  fileStorage: FileStorage;
  pushSender: PushSender;
  clock: Clock;
}
