import { fxRateEndpoints } from '@invoicing/contract/fx-rates';
import type { Currency } from '@invoicing/domain/currency';
import bundledTables from '@invoicing/domain/data/fx-rates.json';
import { HOUR_MS } from '@invoicing/domain/dates';
import { type ExchangeRate, findExchangeRate, flattenRateTables } from '@invoicing/domain/fx';
import { useApiQuery } from '../../api/hooks';
import { getToday } from '../../components/format-day';

/** The bundled table serves until the server's latest rates have loaded. */
export function useCurrentRate(currency: Currency): ExchangeRate {
  const serverTables = useApiQuery(fxRateEndpoints.listRateTables, {}, { staleTime: HOUR_MS }).data?.items ?? [];
  return findExchangeRate(flattenRateTables([...bundledTables, ...serverTables]), currency, getToday());
}
