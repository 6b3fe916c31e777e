import { incomeEndpoints } from '@invoicing/contract/incomes';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';

const { listIncomes, getIncome, createIncome, updateIncome, deleteIncome } = incomeEndpoints;

export function useIncomes(clientId?: string): ApiList<typeof listIncomes> {
  return useApiList(listIncomes, { query: { clientId } });
}

export function useIncome(incomeId: string): ApiQuery<typeof getIncome> {
  return useApiQuery(getIncome, { params: { id: incomeId } });
}

export function useCreateIncome(): ApiMutation<typeof createIncome> {
  return useApiMutation(createIncome, { cacheAs: getIncome });
}

export function useUpdateIncome(): ApiMutation<typeof updateIncome> {
  return useApiMutation(updateIncome, { cacheAs: getIncome });
}

export function useDeleteIncome(): ApiMutation<typeof deleteIncome> {
  return useApiMutation(deleteIncome);
}
