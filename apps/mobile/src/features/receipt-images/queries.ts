import { receiptImageEndpoints } from '@invoicing/contract/receipt-images';
import { type ApiMutation, useApiMutation } from '../../api/hooks';
import { useApiClient } from '../../api/use-api-client';

const { getImage, deleteImage } = receiptImageEndpoints;

export function useGetImageSource(): (imageId: string) => { uri: string; headers: Record<string, string> } {
  const apiClient = useApiClient();
  return (id) => apiClient.getImageSource(getImage, { params: { id } });
}

export function useDeleteImage(): ApiMutation<typeof deleteImage> {
  return useApiMutation(deleteImage);
}
