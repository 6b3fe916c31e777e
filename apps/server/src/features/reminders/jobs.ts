import type { Dependencies } from '../../dependencies.ts';
import { emailReminder, emailReminderJob } from './email-reminder.ts';
import { enqueueDueReminders } from './enqueue-due-reminders.ts';

export async function startReminderJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(emailReminderJob, ({ profileId, invoiceId }) =>
    emailReminder(dependencies, profileId, invoiceId),
  );
  await dependencies.jobQueue.scheduleJob('enqueue-reminders', '0 9-17 * * *', () => enqueueDueReminders(dependencies));
}
