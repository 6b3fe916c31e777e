import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { enqueueDueOccurrences } from '../../src/features/recurring-invoices/issue-occurrence.ts';
import { listItems, repeatConcurrently } from '../support/http-client.ts';
import { createSentInvoice } from '../support/invoices.ts';
import { waitForJobs } from '../support/jobs.ts';
import { createProfile, createSession } from '../support/profiles.ts';
import { clock, dependencies, mailer } from '../support/test-server.ts';

async function createMonthlySchedule(overrides) {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile);
  const schedule = await profile.post('/recurring-invoices', {
    id: randomUUID(),
    invoiceId: invoice.id,
    frequency: 'monthly',
    startDate: '2027-01-31',
    shouldSend: false,
    ...overrides,
  });
  const setStatus = async (status) =>
    (await createSession(profile.email)).patch(`/recurring-invoices/${schedule.id}`, { status });
  return { profile, invoice, setStatus };
}

async function runJobTwice(date) {
  clock.setTime(`${date}T09:00:00Z`);
  await repeatConcurrently(2, () => enqueueDueOccurrences(dependencies));
  await waitForJobs();
}

/** Oldest first, without the invoice that the schedule copies. */
async function listIssuedInvoices({ email }) {
  return (await listItems(await createSession(email), '/invoices')).reverse().slice(1);
}

test('a month-end schedule issues one invoice on each last day', async () => {
  const { profile } = await createMonthlySchedule();

  for (const date of ['2027-01-31', '2027-02-28', '2027-03-28', '2027-03-31', '2027-04-30']) {
    await runJobTwice(date);
  }

  expect((await listIssuedInvoices(profile)).map(({ issueDate }) => issueDate)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('occurrences that were missed in an outage are issued late', async () => {
  const { profile } = await createMonthlySchedule();

  await runJobTwice('2027-03-01');

  expect(await listIssuedInvoices(profile)).toMatchObject([
    { dueDate: '2027-02-17', status: 'draft' },
    { dueDate: '2027-03-17', status: 'draft' },
  ]);
});

test('an automatic schedule e-mails its invoice', async () => {
  const { invoice } = await createMonthlySchedule({ shouldSend: true });

  await runJobTwice('2027-01-31');

  expect(mailer.listEmails(invoice.clientEmail)).toMatchObject([
    { subject: expect.stringContaining('Invoice INV-0002') },
  ]);
});

test('resuming skips the occurrences of the pause', async () => {
  const { profile, setStatus } = await createMonthlySchedule();
  await setStatus('paused');
  await runJobTwice('2027-03-01');

  await setStatus('active');
  await runJobTwice('2027-03-31');

  expect(await listIssuedInvoices(profile)).toMatchObject([{ issueDate: '2027-03-31' }]);
});

test('an ended schedule cannot be resumed', async () => {
  const { setStatus } = await createMonthlySchedule();
  await setStatus('ended');

  await expect(setStatus('active')).rejects.toThrow('recurrence_ended');
});

test('an automatic invoice for a client without an e-mail stays a draft', async () => {
  const { profile, invoice } = await createMonthlySchedule({ shouldSend: true });
  await profile.patch(`/clients/${invoice.clientId}`, { email: null });

  await runJobTwice('2027-01-31');

  expect(await listIssuedInvoices(profile)).toMatchObject([{ status: 'draft' }]);
});
