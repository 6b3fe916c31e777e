import { adjustmentEndpoints } from '@invoicing/contract/adjustments';
import { type ApiMutation, useApiMutation } from '../../api/hooks';

const { createAdjustment, updateAdjustment, reverseAdjustment } = adjustmentEndpoints;

export function useCreateAdjustment(): ApiMutation<typeof createAdjustment> {
  return useApiMutation(createAdjustment);
}

export function useUpdateAdjustment(): ApiMutation<typeof updateAdjustment> {
  return useApiMutation(updateAdjustment);
}

export function useReverseAdjustment(): ApiMutation<typeof reverseAdjustment> {
  return useApiMutation(reverseAdjustment);
}
