import { dashboardEndpoints } from '@invoicing/contract/dashboard';
import { type ApiQuery, useApiQuery } from '../../api/hooks';

const { getDashboard } = dashboardEndpoints;

export function useDashboard(): ApiQuery<typeof getDashboard> {
  return useApiQuery(getDashboard, {});
}
