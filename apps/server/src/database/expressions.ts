import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Case-insensitive substring match, in which %, _ and \ are ordinary characters. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} ilike ${`%${text.replace(/[%_\\]/g, '\\$&')}%`}`;
}

/** For a timestamp inside a JSON aggregate, which the connection's type parsers do not see. */
export function formatTimestamp<Result extends string | null = string>(column: string): RawBuilder<Result> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
