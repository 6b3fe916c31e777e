import type { Dependencies } from '../../dependencies.ts';
import { emailInvoice, emailInvoiceJob } from './email-invoice.ts';

export async function startInvoiceDeliveryJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(emailInvoiceJob, ({ profileId, invoiceId }) =>
    emailInvoice(dependencies, profileId, invoiceId),
  );
}
