import { randomUUID } from 'node:crypto';
import type { Invoice } from '@invoicing/contract/invoices';
import { addDays, getLagosDate } from '@invoicing/domain/dates';
import { multiplyAmount } from '@invoicing/domain/money';
import { createAdjustment } from '../../src/features/adjustments/create-adjustment.ts';
import { resolveBankAccount } from '../../src/features/banks/resolve-bank-account.ts';
import { recordCredit } from '../../src/features/credits/record-credit.ts';
import { createExpense } from '../../src/features/expenses/create-expense.ts';
import { createInvoice } from '../../src/features/invoices/create-invoice.ts';
import { recordExternalPayment } from '../../src/features/payments/record-external-payment.ts';
import { getProfile } from '../../src/features/profile/queries.ts';
import { createTransfer } from '../../src/features/transfers/create-transfer.ts';
import { convertCreditEvent } from '../fake-bank/events.ts';
import type { DevDependencies } from '../start-dev-server.ts';
import type { DemoAccount } from './create-demo-account.ts';
import { DEMO_EXPENSES } from './demo-records.ts';

export interface DemoContext extends DemoAccount {
  dependencies: DevDependencies;
}

export async function createDemoDraft(
  { dependencies, session }: DemoContext,
  client: DemoAccount['clients'][number],
  quantity: number,
): Promise<string> {
  const { clientId, projectId, currency, vatRate, work, priceMinor } = client;
  const id = randomUUID();
  const issueDate = getLagosDate(dependencies.clock.now());
  const items = [
    { description: work, quantity: String(quantity), unitPriceMinor: priceMinor },
    { description: 'Revisions', quantity: '1', unitPriceMinor: priceMinor / 5 },
  ];
  await createInvoice(dependencies, session.profileId, {
    id,
    clientId,
    projectId,
    currency,
    vatRate,
    items,
    issueDate,
    dueDate: addDays(issueDate, 14),
    discountMinor: 0,
  });
  return id;
}

export async function receiveDemoCredit(
  { dependencies, accountNumber }: DemoContext,
  credit: { amountKobo: number; senderName: string; reference?: string },
): Promise<void> {
  const event = dependencies.bankingPartner.recordCredit({
    ...credit,
    accountNumber,
    receivedAt: dependencies.clock.now(),
  });
  await recordCredit(dependencies, convertCreditEvent(event));
}

/** The dollar client pays into another account, and the client that is charged VAT withholds 5% tax. */
export async function payDemoInvoice(context: DemoContext, invoice: Invoice): Promise<void> {
  const {
    dependencies,
    session: { profileId },
  } = context;
  const date = getLagosDate(dependencies.clock.now());
  if (invoice.currency !== 'NGN') {
    await recordExternalPayment(dependencies, profileId, invoice.id, {
      id: randomUUID(),
      amountMinor: invoice.totalMinor,
      receivedDate: date,
      shouldSendReceipt: false,
    });
    return;
  }
  const withheldKobo = invoice.vatMinor > 0 ? multiplyAmount(invoice.subtotalMinor, '0.05') : 0;
  await receiveDemoCredit(context, {
    amountKobo: invoice.totalMinor - withheldKobo,
    senderName: invoice.clientName.toUpperCase(),
    reference: `TRF ${invoice.paymentReference}`,
  });
  if (withheldKobo > 0) {
    await createAdjustment(dependencies, profileId, invoice.id, {
      id: randomUUID(),
      adjustmentType: 'withholding_tax',
      amountMinor: withheldKobo,
      date,
    });
  }
}

export async function payMonthlyCosts({ dependencies, session, vendors }: DemoContext): Promise<void> {
  const { database, bankingPartner, clock } = dependencies;
  for (const expense of DEMO_EXPENSES) {
    await createExpense(database, session.profileId, { ...expense, id: randomUUID(), date: getLagosDate(clock.now()) });
  }

  const { ownAccount } = await getProfile(database, session.profileId);
  const transfers = [
    ...vendors.map((vendor) => ({ ...vendor, expense: { id: randomUUID(), category: vendor.category } })),
    ...(ownAccount ? [{ ...ownAccount, amountKobo: 350_000_00 }] : []),
  ];
  for (const transfer of transfers) {
    const { accountName } = await resolveBankAccount(bankingPartner, transfer);
    await createTransfer(dependencies, session, {
      ...transfer,
      id: randomUUID(),
      accountName,
      feeKobo: bankingPartner.calculateTransferFee(transfer.amountKobo),
    });
  }
}
