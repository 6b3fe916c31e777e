import { randomBytes } from 'node:crypto';
import { sumAmounts } from '@invoicing/domain/money';
import { parseAmount } from '@invoicing/domain/parse-amount';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { exportYear } from '../../src/features/exports/export-year.ts';
import { createExpense, uploadImage } from '../support/expenses.ts';
import { repeatConcurrently } from '../support/http-client.ts';
import { createIncome } from '../support/incomes.ts';
import { createSentInvoice } from '../support/invoices.ts';
import { createAdjustment, payByCredit } from '../support/payments.ts';
import { readPdfText } from '../support/pdf.ts';
import { createProfile, createProfileWithWallet } from '../support/profiles.ts';
import { dependencies } from '../support/test-server.ts';
import { ACCOUNT_NUMBERS, buildTransferExpense, createVendor, sendTransfer } from '../support/transfers.ts';

async function downloadExport(profile) {
  const files = unzipSync(await profile.get('/exports/2027'));
  return Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]));
}

function sumCsvColumn(content, heading) {
  return sumAmounts(
    Papa.parse(content.toString(), { header: true }).data.map((row) => parseAmount(row[heading]).amountMinor),
  );
}

async function createBusyYear() {
  const profile = await createProfileWithWallet({ balanceKobo: 50_000_00 });
  const invoice = await createSentInvoice(profile, { subtotalMinor: 120_000_00, vatRate: '0.075' });
  await payByCredit(profile, invoice, 123_000_00);
  await createAdjustment(profile, invoice, { amountMinor: 6_000_00 });
  await createIncome(profile, { currency: 'EUR', amountMinor: 3_000_33 });
  await createExpense(profile, { date: '2026-03-01', category: 'equipment', isCapitalAsset: true });
  await uploadImage(profile, await createExpense(profile));
  await sendTransfer(profile, { accountNumber: ACCOUNT_NUMBERS.failure, expense: buildTransferExpense() });
  return profile;
}

test('the archive has every kind of file', async () => {
  const files = await downloadExport(await createBusyYear());

  expect(Object.keys(files).map((name) => name.split('/')[0])).toEqual([
    'tax-summary.pdf',
    'invoices.csv',
    'income.csv',
    'expenses.csv',
    'withholding-tax.csv',
    'wallet-statement.csv',
    'receipts',
    'receipt-images',
  ]);
});

test("the CSV totals equal the tax screen's", async () => {
  const profile = await createBusyYear();

  const files = await downloadExport(profile);

  expect(await profile.get('/tax/2027')).toMatchObject({
    incomeKobo: sumCsvColumn(files['income.csv'], 'Income (NGN)'),
    vatCollectedKobo: sumCsvColumn(files['income.csv'], 'VAT (NGN)'),
    expensesKobo: sumCsvColumn(files['expenses.csv'], 'Deducted (NGN)'),
    withholdingTaxKobo: sumCsvColumn(files['withholding-tax.csv'], 'Value (NGN)'),
    balanceKobo:
      sumCsvColumn(files['wallet-statement.csv'], 'In (NGN)') -
      sumCsvColumn(files['wallet-statement.csv'], 'Out (NGN)'),
  });
});

test("the summary states the tax screen's tax", async () => {
  const profile = await createProfile();
  await createIncome(profile, { amountMinor: 3_500_000_00 });

  expect(await readPdfText((await downloadExport(profile))['tax-summary.pdf'])).toContain(
    'Tax for the year ₦420,000.00',
  );
});

test("a user's text stays text in Excel", async () => {
  const profile = await createProfile();
  const vendor = await createVendor(profile, { name: 'Ẹ̀kó, "Prints" Ltd' });
  await createExpense(profile, { vendorId: vendor.id, note: '=1+1' });

  expect((await downloadExport(profile))['expenses.csv'].toString()).toMatch(
    /^\uFEFFDate.*"Ẹ̀kó, ""Prints"" Ltd",,,"'=1\+1"/s,
  );
});

test('the export reads images no faster than they are downloaded', async () => {
  const imageSizeBytes = 1_000_000;
  const profile = await createProfile();
  await repeatConcurrently(40, async () => uploadImage(profile, await createExpense(profile)));
  let bufferedBytes = 0;
  let maxBufferedBytes = 0;
  async function readFile() {
    bufferedBytes += imageSizeBytes;
    maxBufferedBytes = Math.max(maxBufferedBytes, bufferedBytes);
    return randomBytes(imageSizeBytes);
  }

  for await (const chunk of await exportYear({ ...dependencies, fileStorage: { readFile } }, profile.id, 2027)) {
    // A round trip for each chunk makes the download slower than the reads.
    await profile.get('/health');
    bufferedBytes -= chunk.length;
  }

  expect(maxBufferedBytes).toBeLessThan(10 * imageSizeBytes);
});
