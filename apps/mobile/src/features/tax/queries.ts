import { taxEndpoints, type TaxRecordQuery } from '@invoicing/contract/tax';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';

const { getTaxReport, updateTaxInputs, listTaxRecords, logWalletFees } = taxEndpoints;

export function useTaxReport(year: number): ApiQuery<typeof getTaxReport> {
  return useApiQuery(getTaxReport, { params: { year } });
}

export function useTaxRecords(
  year: number,
  query: Pick<TaxRecordQuery, 'group' | 'month'>,
): ApiList<typeof listTaxRecords> {
  return useApiList(listTaxRecords, { params: { year }, query });
}

export function useUpdateTaxInputs(): ApiMutation<typeof updateTaxInputs> {
  return useApiMutation(updateTaxInputs, { cacheAs: getTaxReport });
}

export function useLogWalletFees(): ApiMutation<typeof logWalletFees> {
  return useApiMutation(logWalletFees, { cacheAs: getTaxReport });
}
