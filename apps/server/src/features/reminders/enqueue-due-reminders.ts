import { addDays, getLagosDate, getStartOfLagosDay } from '@invoicing/domain/dates';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listSuggestions } from '../credits/list-suggestions.ts';
import { refundQuota, tryConsumeQuota } from '../quotas/queries.ts';
import { listWalletTransactions } from '../wallet/transaction-queries.ts';
import { emailReminderJob } from './email-reminder.ts';
import { insertReminder, listRemindableInvoices } from './queries.ts';

const DAYS_AFTER_DUE_DATE = [0, 3, 10];
const MAX_CREDIT_COUNT = 200;

async function isProbablyPaid(
  database: Database,
  invoice: { id: string; profileId: string; issueDate: string },
): Promise<boolean> {
  const { items } = await listWalletTransactions(database, invoice.profileId, {
    creditType: 'unassigned',
    limit: MAX_CREDIT_COUNT,
  });
  const credits = items.filter(({ date }) => date >= invoice.issueDate);
  const suggestionsById = await listSuggestions(database, invoice.profileId, credits, Infinity);
  return [...suggestionsById.values()].flat().some(({ invoiceId }) => invoiceId === invoice.id);
}

export async function enqueueDueReminders({ database, jobQueue, clock }: Dependencies): Promise<void> {
  const today = getLagosDate(clock.now());
  const dueDates = DAYS_AFTER_DUE_DATE.map((dayCount) => addDays(today, -dayCount));
  for (const invoice of await listRemindableInvoices(database, dueDates, getStartOfLagosDay(today))) {
    const { profileId, id: invoiceId } = invoice;
    if (await isProbablyPaid(database, invoice)) {
      continue;
    }
    await database.transaction().execute(async (transaction) => {
      if (!(await tryConsumeQuota(transaction, 'emails', profileId, clock.now()))) {
        return;
      }
      if (await insertReminder(transaction, { profileId, invoiceId, date: today })) {
        await jobQueue.enqueueJob(transaction, emailReminderJob, { profileId, invoiceId });
      } else {
        await refundQuota(transaction, 'emails', profileId);
      }
    });
  }
}
