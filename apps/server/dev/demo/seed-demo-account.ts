import { randomUUID } from 'node:crypto';
import type { Invoice } from '@invoicing/contract/invoices';
import { addDays, DAY_MS, getLagosDate } from '@invoicing/domain/dates';
import { revokeSession } from '../../src/features/auth/revoke-session.ts';
import { createExpense } from '../../src/features/expenses/create-expense.ts';
import { createIncome } from '../../src/features/incomes/create-income.ts';
import { sendInvoice } from '../../src/features/invoice-delivery/send-invoice.ts';
import { getInvoice } from '../../src/features/invoices/get-invoice.ts';
import { createSchedule } from '../../src/features/recurring-invoices/create-schedule.ts';
import type { DevDependencies } from '../start-dev-server.ts';
import { createDemoAccount } from './create-demo-account.ts';
import {
  createDemoDraft,
  type DemoContext,
  payDemoInvoice,
  payMonthlyCosts,
  receiveDemoCredit,
} from './demo-actions.ts';
import { DEMO_EMAIL } from './demo-records.ts';

const HISTORY_DAY_COUNT = 364;
const INVOICE_INTERVAL_DAYS = 9;
const PAYMENT_DELAY_DAYS = 8;
/** The invoices that are younger than this stay open. */
const OPEN_INVOICE_AGE_DAYS = 25;

/** Returns the open invoices, oldest first. */
async function replayHistory(context: DemoContext, setAgeDays: (ageDays: number) => void): Promise<Invoice[]> {
  const { dependencies, session, clients } = context;
  const invoicesByAge = new Map<number, Invoice>();
  for (let ageDays = HISTORY_DAY_COUNT; ageDays > 0; ageDays -= 1) {
    setAgeDays(ageDays);
    const client = clients[invoicesByAge.size % clients.length];
    if (client && ageDays % INVOICE_INTERVAL_DAYS === 4) {
      const invoiceId = await createDemoDraft(context, client, 1 + (invoicesByAge.size % 3));
      await sendInvoice(dependencies, session.profileId, invoiceId, 'link');
      invoicesByAge.set(ageDays, await getInvoice(dependencies, session.profileId, invoiceId));
    }
    const payableInvoice = invoicesByAge.get(ageDays + PAYMENT_DELAY_DAYS);
    if (payableInvoice && ageDays + PAYMENT_DELAY_DAYS > OPEN_INVOICE_AGE_DAYS) {
      await payDemoInvoice(context, payableInvoice);
    }
    if (ageDays % 30 === 2 && ageDays < HISTORY_DAY_COUNT - 30) {
      await payMonthlyCosts(context);
    }
  }
  return [...invoicesByAge].filter(([ageDays]) => ageDays <= OPEN_INVOICE_AGE_DAYS).map(([, invoice]) => invoice);
}

/** Adds a part payment, a credit without a reference, a capital asset, a recurring invoice and a draft. */
async function addCurrentRecords(context: DemoContext, [overdueInvoice, , latestInvoice]: Invoice[]): Promise<void> {
  const {
    dependencies,
    session: { profileId },
    clients: [, draftClient],
  } = context;
  if (!overdueInvoice || !latestInvoice || !draftClient) {
    throw new Error('The demo history has fewer than three open invoices or two clients');
  }
  const today = getLagosDate(dependencies.clock.now());
  await receiveDemoCredit(context, {
    amountKobo: 200_000_00,
    senderName: latestInvoice.clientName.toUpperCase(),
    reference: latestInvoice.paymentReference,
  });
  await receiveDemoCredit(context, { amountKobo: 150_000_00, senderName: overdueInvoice.clientName.toUpperCase() });
  await createExpense(dependencies.database, profileId, {
    id: randomUUID(),
    amountMinor: 1_450_000_00,
    currency: 'NGN',
    date: addDays(today, -200),
    category: 'equipment',
    isCapitalAsset: true,
    note: 'Laptop',
  });
  await createIncome(dependencies, profileId, {
    id: randomUUID(),
    amountMinor: 120_000_00,
    currency: 'NGN',
    date: addDays(today, -40),
    note: 'Design workshop',
  });
  await createSchedule(dependencies, profileId, {
    id: randomUUID(),
    invoiceId: overdueInvoice.id,
    frequency: 'monthly',
    startDate: addDays(today, 9),
    shouldSend: false,
  });
  await createDemoDraft(context, draftClient, 2);
}

/** Creates the demo account, unless it exists, by running the real use cases under a clock that is set back. */
export async function seedDemoAccount(devDependencies: DevDependencies): Promise<void> {
  if (
    await devDependencies.database
      .selectFrom('profiles')
      .select('id')
      .where('email', '=', DEMO_EMAIL)
      .executeTakeFirst()
  ) {
    return;
  }
  let ageDays = HISTORY_DAY_COUNT;
  const dependencies = { ...devDependencies, clock: { now: () => new Date(Date.now() - ageDays * DAY_MS) } };

  const context = { ...(await createDemoAccount(dependencies)), dependencies };
  const openInvoices = await replayHistory(context, (nextAgeDays) => {
    ageDays = nextAgeDays;
  });
  ageDays = 0;
  await addCurrentRecords(context, openInvoices);
  await revokeSession(dependencies, context.session, context.session.id);
}
