import type { DateRange } from '@invoicing/domain/dates';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Case-insensitive substring match, in which %, _ and \ are ordinary characters. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} ilike ${`%${text.replace(/[%_\\]/g, '\\$&')}%`}`;
}

/** For a timestamp inside a JSON aggregate, which the connection's type parsers do not see. */
export function formatTimestamp<Result extends string | null = string>(column: string): RawBuilder<Result> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The name of the row that idColumn references, or null. Unlike a join, it is evaluated only for the returned rows. */
export function selectName(table: 'clients' | 'projects' | 'vendors', idColumn: string): RawBuilder<string | null> {
  return sql`(select name from ${sql.table(table)} as referenced where referenced.id = ${sql.ref(idColumn)})`;
}

export function isInRange(column: string, { fromDate, toDate }: DateRange): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} between ${fromDate} and ${toDate}`;
}

/** Zero for no rows. */
export function sumColumn(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}), 0)::bigint`;
}

export function hasEstimatedRate(): RawBuilder<boolean> {
  return sql`coalesce(bool_or(is_rate_estimated), false)`;
}
