import type { RateTable } from '@invoicing/contract/fx-rates';
import type { Page, PageQuery } from '@invoicing/contract/pagination';
import type { Currency } from '@invoicing/domain/currency';
import type { DateRange } from '@invoicing/domain/dates';
import { type DollarRate, type ExchangeRate, findExchangeRate } from '@invoicing/domain/fx';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { fetchPage, sortByDate } from '../../database/pagination.ts';

/** Returns what findExchangeRate needs for any date of the range: its rates, and each currency's fallback. */
export async function listDollarRates(database: Database, { fromDate, toDate }: DateRange): Promise<DollarRate[]> {
  const { rows } = await sql<DollarRate>`
    select rates.currency, rates.date, rates.rate_per_usd
    from unnest(enum_range(null::currency)) as code, lateral (
      (select * from fx_rates where currency = code and date > ${fromDate} and date <= ${toDate})
      union (select * from fx_rates where currency = code and date <= ${fromDate} order by date desc limit 1)
      union (select * from fx_rates where currency = code order by date limit 1)
    ) as rates
    order by rates.date`.execute(database);
  return rows;
}

export async function getExchangeRate(database: Database, currency: Currency, date: string): Promise<ExchangeRate> {
  const dollarRates = currency === 'NGN' ? [] : await listDollarRates(database, { fromDate: date, toDate: date });
  return findExchangeRate(dollarRates, currency, date);
}

/** An imported rate replaces any rate. A bundled rate replaces only a bundled one. */
export async function upsertDollarRates(
  database: Database,
  rates: DollarRate[],
  source: 'bundled' | 'imported',
): Promise<void> {
  await sql`
    insert into fx_rates (currency, date, rate_per_usd, is_imported)
    select *, ${source === 'imported'}::boolean
    from json_to_recordset(${JSON.stringify(rates)}) as rates (currency currency, date date, "ratePerUsd" numeric)
    on conflict (currency, date) do update set rate_per_usd = excluded.rate_per_usd, is_imported = excluded.is_imported
    where excluded.is_imported or not fx_rates.is_imported`.execute(database);
}

export function listRateTables(database: Database, query: PageQuery): Promise<Page<RateTable>> {
  const tables = database
    .selectFrom('fxRates')
    .select(['date', sql.lit(0).as('sequenceNumber'), sql.lit('USD' as const).as('base')])
    .select(sql<RateTable['rates']>`json_object_agg(currency, rate_per_usd::text)`.as('rates'))
    .groupBy('date');
  return fetchPage(database.selectFrom(tables.as('tables')).selectAll(), sortByDate('tables'), query);
}
