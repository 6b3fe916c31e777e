import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { Profile } from '@invoicing/contract/profile';
import type { TaxEstimate } from '@invoicing/contract/tax';
import { getLagosDate, getPeriodRange } from '@invoicing/domain/dates';
import { ZipArchive } from 'archiver';
import type { Dependencies } from '../../dependencies.ts';
import { getProfile } from '../profile/queries.ts';
import { getReceipt } from '../receipts/get-receipt.ts';
import { getReceiptPdf } from '../receipts/get-receipt-pdf.ts';
import { estimateTax } from '../tax/estimate-tax.ts';
import { selectIncomeRecords } from '../tax/record-queries.ts';
import { buildCsvFiles, getImageEntryName, getReceiptEntryName } from './build-csv-files.ts';
import { listImageFiles } from './queries.ts';
import { renderTaxSummaryPdf } from './render-tax-summary-pdf.ts';

interface ArchiveEntry {
  name: string;
  content: Buffer | string;
}

interface YearRecords {
  estimate: TaxEstimate;
  profile: Profile;
  csvFiles: Record<string, string>;
  payments: { id: string; date: string }[];
  images: { id: string; storagePath: string }[];
}

/** One snapshot makes the summary equal the sums of the CSV files. */
function readYear({ database, clock }: Dependencies, profileId: string, year: number): Promise<YearRecords> {
  const range = getPeriodRange({ year });
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => ({
      estimate: await estimateTax(transaction, profileId, year),
      profile: await getProfile(transaction, profileId),
      csvFiles: await buildCsvFiles(transaction, profileId, range, getLagosDate(clock.now())),
      payments: await selectIncomeRecords(transaction, profileId, range)
        .select(['id', 'date'])
        .where('recordType', '=', 'payment')
        .execute(),
      images: await listImageFiles(transaction, profileId, range),
    }));
}

async function* generateEntries(
  dependencies: Dependencies,
  { estimate, profile, csvFiles, payments, images }: YearRecords,
): AsyncGenerator<ArchiveEntry> {
  yield { name: 'tax-summary.pdf', content: await renderTaxSummaryPdf(estimate, profile) };
  yield* Object.entries(csvFiles).map(([name, content]) => ({ name, content }));
  for (const payment of payments) {
    const { content } = await getReceiptPdf(dependencies, await getReceipt(dependencies, profile.id, payment.id));
    yield { name: getReceiptEntryName(payment), content };
  }
  for (const image of images) {
    yield { name: getImageEntryName(image), content: await dependencies.fileStorage.readFile(image.storagePath) };
  }
}

/** Reads an entry only once the previous one has left the archive's buffer, which bounds the memory. */
async function writeEntries(archive: ZipArchive, entries: AsyncIterable<ArchiveEntry>): Promise<void> {
  const disconnection = new AbortController();
  archive.once('close', () => {
    disconnection.abort();
  });
  for await (const { name, content } of entries) {
    const written = once(archive, 'entry', { signal: disconnection.signal });
    // The archiver applies backpressure to a stream, but not to a buffer.
    archive.append(Readable.from(content), { name });
    await written;
  }
  await archive.finalize();
}

/** A failure after the first byte aborts the stream, so that an incomplete archive cannot pass for a complete one. */
export async function exportYear(dependencies: Dependencies, profileId: string, year: number): Promise<Readable> {
  const records = await readYear(dependencies, profileId, year);
  const archive = new ZipArchive();
  writeEntries(archive, generateEntries(dependencies, records)).catch((error: unknown) => {
    archive.destroy(new Error(`The export of year ${year} was interrupted`, { cause: error }));
  });
  return archive;
}
