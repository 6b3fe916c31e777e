import { recurringInvoiceEndpoints } from '@invoicing/contract/recurring-invoices';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';

const { listRecurringInvoices, getRecurringInvoice, createRecurringInvoice, updateRecurringInvoice } =
  recurringInvoiceEndpoints;

export function useSchedules(): ApiList<typeof listRecurringInvoices> {
  return useApiList(listRecurringInvoices, {});
}

export function useSchedule(scheduleId: string): ApiQuery<typeof getRecurringInvoice> {
  return useApiQuery(getRecurringInvoice, { params: { id: scheduleId } });
}

export function useCreateSchedule(): ApiMutation<typeof createRecurringInvoice> {
  return useApiMutation(createRecurringInvoice, { cacheAs: getRecurringInvoice });
}

export function useUpdateSchedule(): ApiMutation<typeof updateRecurringInvoice> {
  return useApiMutation(updateRecurringInvoice, { cacheAs: getRecurringInvoice });
}
