import { randomUUID } from 'node:crypto';
import { addDays, getLagosDate } from '@invoicing/domain/dates';
import { findOccurrence } from '@invoicing/domain/recurrence';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getClient } from '../clients/queries.ts';
import { emailInvoiceJob } from '../invoice-delivery/email-invoice.ts';
import { markSent } from '../invoice-delivery/send-invoice.ts';
import { createDraft } from '../invoices/create-invoice.ts';
import type { InvoiceRow } from '../invoices/queries.ts';
import { tryConsumeQuota } from '../quotas/queries.ts';
import { listDueSchedules, lockSchedule, updateScheduleRow } from './queries.ts';

export const issueOccurrenceJob = {
  name: 'issue-recurring-invoice',
  payloadSchema: z.object({ profileId: z.string(), scheduleId: z.string() }),
};

/** An invoice that cannot be e-mailed stays a draft, because "sent" would hide that the client never got it. */
async function sendDraft(
  { jobQueue, clock }: Dependencies,
  transaction: Transaction,
  draft: InvoiceRow,
): Promise<void> {
  const { profileId, id: invoiceId } = draft;
  const { email } = await getClient(transaction, profileId, draft.clientId);
  if (email !== null && (await tryConsumeQuota(transaction, 'emails', profileId, clock.now()))) {
    await markSent(transaction, draft, clock.now());
    await jobQueue.enqueueJob(transaction, emailInvoiceJob, { profileId, invoiceId });
  }
}

/** Creates the schedule's next invoice if it is due. One transaction also advances the date, so each is created once. */
export async function issueOccurrence(
  dependencies: Dependencies,
  profileId: string,
  scheduleId: string,
): Promise<void> {
  const { database, jobQueue, clock } = dependencies;
  const today = getLagosDate(clock.now());
  await database.transaction().execute(async (transaction) => {
    const schedule = await lockSchedule(transaction, profileId, scheduleId);
    if (schedule?.status !== 'active' || schedule.nextDate > today) {
      return;
    }

    const { clientId, projectId, nextDate: issueDate } = schedule;
    const dueDate = addDays(issueDate, schedule.paymentTermDays);
    const draft = await createDraft(
      transaction,
      profileId,
      { ...schedule.template, id: randomUUID(), clientId, projectId, issueDate, dueDate },
      clock.now(),
    );
    if (draft !== undefined && schedule.shouldSend) {
      await sendDraft(dependencies, transaction, draft);
    }

    const nextDate = findOccurrence(schedule, addDays(issueDate, 1));
    await updateScheduleRow(transaction, schedule, { nextDate });
    if (nextDate <= today) {
      await jobQueue.enqueueJob(transaction, issueOccurrenceJob, { profileId, scheduleId });
    }
  });
}

export async function enqueueDueOccurrences({ database, jobQueue, clock }: Dependencies): Promise<void> {
  for (const { id, profileId } of await listDueSchedules(database, getLagosDate(clock.now()))) {
    await jobQueue.enqueueJob(database, issueOccurrenceJob, { profileId, scheduleId: id });
  }
}
