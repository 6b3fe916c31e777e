import type { Dependencies } from '../../dependencies.ts';
import { enqueueDueOccurrences, issueOccurrence, issueOccurrenceJob } from './issue-occurrence.ts';

export async function startRecurringInvoiceJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(issueOccurrenceJob, ({ profileId, scheduleId }) =>
    issueOccurrence(dependencies, profileId, scheduleId),
  );
  await dependencies.jobQueue.scheduleJob('enqueue-recurring-invoices', '0 7-20 * * *', () =>
    enqueueDueOccurrences(dependencies),
  );
}
