import { Expo } from 'expo-server-sdk';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createPaystackBankingPartner, type PaystackOptions } from './adapters/paystack/paystack-banking-partner.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createDatabase } from './database/database.ts';
import { exitUnlessReachable } from './database/exit-unless-reachable.ts';
import type { Dependencies } from './dependencies.ts';
import type { Environment } from './environment.ts';
import { startJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';

/** Constructs the real adapters for the production server and the operator commands. */
export async function createProductionDependencies(environment: Environment): Promise<Dependencies> {
  const logger = createLogger(environment.LOG_LEVEL);
  const database = createDatabase(environment.DATABASE_URL, logger);
  await exitUnlessReachable(database);
  const paystackOptions: PaystackOptions = {
    baseUrl: environment.PAYSTACK_BASE_URL,
    secretKey: environment.PAYSTACK_SECRET_KEY,
    webhookSigningSecret: environment.PAYSTACK_WEBHOOK_SECRET,
    preferredBank: environment.PAYSTACK_PREFERRED_BANK,
    timeoutMs: environment.PAYSTACK_TIMEOUT_MS,
    customerEmailDomain: new URL(environment.PUBLIC_BASE_URL).hostname,
  };
  return {
    config: {
      databaseUrl: environment.DATABASE_URL,
      publicBaseUrl: environment.PUBLIC_BASE_URL,
      hmacSecret: environment.HMAC_SECRET,
      rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
      trustProxy: environment.TRUST_PROXY ?? false,
    },
    logger,
    database,
    jobQueue: await startJobQueue(environment.DATABASE_URL, logger),
    bankingPartner: createPaystackBankingPartner(paystackOptions, systemClock, logger),
    mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, fromAddress: environment.MAIL_FROM_ADDRESS }),
    fileStorage: createDiskFileStorage(environment.MEDIA_DIRECTORY),
    pushSender: createExpoPushSender(new Expo({ accessToken: environment.EXPO_ACCESS_TOKEN }), logger),
    clock: systemClock,
  };
}
