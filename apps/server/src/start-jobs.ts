import type { Dependencies } from './dependencies.ts';
import { startAuthJobs } from './features/auth/jobs.ts';
import { startFileJobs } from './features/files/jobs.ts';
import { startInvoiceDeliveryJobs } from './features/invoice-delivery/jobs.ts';
import { startKycJobs } from './features/kyc/jobs.ts';
import { startNotificationJobs } from './features/notifications/jobs.ts';
import { startReceiptJobs } from './features/receipts/jobs.ts';
import { startReconciliationJobs } from './features/reconciliation/jobs.ts';
import { startRecurringInvoiceJobs } from './features/recurring-invoices/jobs.ts';
import { startReminderJobs } from './features/reminders/jobs.ts';
import { startSettingsJobs } from './features/settings/jobs.ts';
import { startTransferAuthorizationJobs } from './features/transfer-authorization/jobs.ts';
import { startTransferJobs } from './features/transfers/jobs.ts';

export async function startJobs(dependencies: Dependencies): Promise<void> {
  await startAuthJobs(dependencies);
  await startFileJobs(dependencies);
  await startInvoiceDeliveryJobs(dependencies);
  await startKycJobs(dependencies);
  await startNotificationJobs(dependencies);

  await startReceiptJobs(dependencies);
  await startReconciliationJobs(dependencies);
  await startRecurringInvoiceJobs(dependencies);
  await startReminderJobs(dependencies);
  await startSettingsJobs(dependencies);
  await startTransferAuthorizationJobs(dependencies);
  await startTransferJobs(dependencies);
}
