import type { RecurringInvoiceChanges } from '@invoicing/contract/recurring-invoices';
import { getLagosDate } from '@invoicing/domain/dates';
import { findOccurrence } from '@invoicing/domain/recurrence';
import { ApiError, requireFound } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockSchedule, updateScheduleRow } from './queries.ts';

export async function updateSchedule(
  { database, clock }: Dependencies,
  profileId: string,
  scheduleId: string,
  changes: RecurringInvoiceChanges,
): Promise<void> {
  const today = getLagosDate(clock.now());
  await database.transaction().execute(async (transaction) => {
    const schedule = requireFound(
      await lockSchedule(transaction, profileId, scheduleId),
      `recurringInvoiceId ${scheduleId}`,
    );
    if (schedule.status === 'ended' && changes.status !== 'ended') {
      throw new ApiError('recurrence_ended', `recurringInvoiceId ${scheduleId} has ended`);
    }
    // The occurrences that fell in a pause are skipped.
    const hasSkippedOccurrences = schedule.status === 'paused' && schedule.nextDate < today;
    const nextDate = hasSkippedOccurrences ? findOccurrence(schedule, today) : schedule.nextDate;
    await updateScheduleRow(transaction, schedule, { ...changes, nextDate });
    await publishEvent(transaction, profileId, { type: 'recurring_invoice.updated' });
  });
}
