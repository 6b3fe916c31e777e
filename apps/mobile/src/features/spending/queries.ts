import { spendingEndpoints, type SpendingQuery } from '@invoicing/contract/spending';
import { type ApiQuery, useApiQuery } from '../../api/hooks';

const { getSpending } = spendingEndpoints;

export function useSpending(query: SpendingQuery): ApiQuery<typeof getSpending> {
  return useApiQuery(getSpending, { query });
}
