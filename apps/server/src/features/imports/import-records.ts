import type { ImportError, ImportResult } from '@invoicing/contract/imports';
import { findExchangeRate } from '@invoicing/domain/fx';
import { v5 as generateNameBasedId } from 'uuid';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readTable } from '../../spreadsheets/read-table.ts';
import { exceedsNairaLimit } from '../fx-rates/naira-value.ts';
import { listRatesFor } from '../fx-rates/sum-in-naira.ts';
import { lockProfile } from '../profile/queries.ts';
import type { Importer } from './importers.ts';
import { listExistingIds } from './queries.ts';

const MAX_ROW_COUNT = 20_000;
const PREVIEW_ROW_COUNT = 20;
/** PostgreSQL allows 65,535 parameters in a statement. */
const INSERT_BATCH_SIZE = 1000;

/**
 * Derives each id from the profile, the fields and the number of equal rows before it. The same file then yields the
 * same ids, while two equal rows in one file yield two. Changing the derivation makes earlier files import again.
 */
function assignIds<Row extends { fields: unknown }>(
  profileId: string,
  table: string,
  rows: Row[],
): (Row & { id: string })[] {
  const countsByContent = new Map<string, number>();
  return rows.map((row) => {
    const content = JSON.stringify(row.fields).normalize();
    const count = (countsByContent.get(content) ?? 0) + 1;
    countsByContent.set(content, count);
    return { ...row, id: generateNameBasedId(`${table}:${count}:${content}`, profileId) };
  });
}

export async function importRecords<Key extends string, Fields>(
  { database, clock }: Dependencies,
  profileId: string,
  importer: Importer<Key, Fields>,
  { content, dryRun }: { content: Buffer; dryRun: boolean },
): Promise<ImportResult> {
  const table = await readTable(content, importer.columns, MAX_ROW_COUNT);
  const parsedRows = table.rows.map((row) => importer.parseRow(row));
  const rows = assignIds(
    profileId,
    importer.table,
    parsedRows.filter((row) => 'fields' in row),
  );
  const dollarRates = await listRatesFor(
    database,
    rows.flatMap(({ fields }) => importer.listAmounts(fields)),
  );
  const oversizedRows = rows.filter(({ fields }) =>
    importer
      .listAmounts(fields)
      .some(({ amountMinor, currency, date }) =>
        exceedsNairaLimit(amountMinor, findExchangeRate(dollarRates, currency, date)),
      ),
  );
  const errors: ImportError[] = [
    ...table.errors,
    ...parsedRows.flatMap((row) => ('errors' in row ? row.errors : [])),
    ...oversizedRows.map(({ rowNumber }) => ({ rowNumber, code: 'amount_too_large' as const, column: 'Amount' })),
  ];
  if (errors.length > 0) {
    return {
      importedCount: 0,
      duplicateCount: 0,
      preview: [],
      errors: errors.sort((left, right) => left.rowNumber - right.rowNumber),
    };
  }

  const newRows = await database.transaction().execute(async (transaction) => {
    // The lock makes the counts of two concurrent imports of one file add up.
    await lockProfile(transaction, profileId);
    const existingIds = await listExistingIds(
      transaction,
      importer.table,
      profileId,
      rows.map(({ id }) => id),
    );
    const missingRows = rows.filter(({ id }) => !existingIds.has(id));
    if (!dryRun) {
      for (let offset = 0; offset < missingRows.length; offset += INSERT_BATCH_SIZE) {
        const records = missingRows
          .slice(offset, offset + INSERT_BATCH_SIZE)
          .map(({ id, fields }) => ({ ...fields, id }));
        await importer.insertRecords(transaction, records, { profileId, dollarRates, now: clock.now() });
      }
      await publishEvent(transaction, profileId, importer.event);
    }
    return missingRows;
  });

  const preview = newRows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ rowNumber, fields }) => ({ rowNumber, ...importer.describeRecord(fields) }));
  return { importedCount: newRows.length, duplicateCount: rows.length - newRows.length, errors, preview };
}
