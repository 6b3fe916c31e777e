import type { Page, PageQuery } from '@invoicing/contract/pagination';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { createValidationError } from '../api-error.ts';

/** The columns that order a list, newest first. Together they are unique. */
interface SortKey<Row> {
  columns: string[];
  cursorSchema: z.ZodType<string[]>;
  getValues(row: Row): (string | number)[];
}

const CURSOR_SEPARATOR = '_';
const sequenceNumberSchema = z.string().regex(/^\d{1,15}$/);

/** The query selects `sequenceNumber`. */
export function sortByCreation(table: string): SortKey<{ sequenceNumber: number }> {
  return {
    columns: [`${table}.sequenceNumber`],
    cursorSchema: z.tuple([sequenceNumberSchema]),
    getValues: (row) => [row.sequenceNumber],
  };
}

/** The query selects `date` and `sequenceNumber`. */
export function sortByDate(table: string): SortKey<{ date: string; sequenceNumber: number }> {
  return {
    columns: [`${table}.date`, `${table}.sequenceNumber`],
    cursorSchema: z.tuple([z.iso.date().regex(/^[12]/), sequenceNumberSchema]),
    getValues: (row) => [row.date, row.sequenceNumber],
  };
}

export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sortKey: SortKey<NoInfer<Row>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = sortKey.columns.map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) {
    pageQuery = pageQuery.orderBy(column, 'desc');
  }
  if (cursor !== undefined) {
    const cursorValues = sortKey.cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
    if (!cursorValues.success) {
      throw createValidationError({ cursor: 'Expected the nextCursor of a previous page' });
    }
    pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(columns)}) < (${sql.join(cursorValues.data)})`);
  }
  const rows: Row[] = await pageQuery.execute();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? sortKey.getValues(lastItem).join(CURSOR_SEPARATOR) : null };
}
