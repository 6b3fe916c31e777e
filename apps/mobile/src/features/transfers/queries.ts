import { transferEndpoints } from '@invoicing/contract/transfers';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '../../api/hooks';
import { type ServerFile, useServerFile } from '../../api/use-server-file';

const { getTransferFee, createTransfer, getTransfer, getTransferPdf } = transferEndpoints;

/** The fallback for when the WebSocket is down. */
const POLL_INTERVAL_MS = 5000;

export function useTransferFee(amountKobo: number): ApiQuery<typeof getTransferFee> {
  return useApiQuery(getTransferFee, { query: { amountKobo } });
}

export function useCreateTransfer(): ApiMutation<typeof createTransfer> {
  return useApiMutation(createTransfer, { cacheAs: getTransfer });
}

export function useTransfer(transferId: string): ApiQuery<typeof getTransfer> {
  return useApiQuery(
    getTransfer,
    { params: { id: transferId } },
    { refetchInterval: ({ state }) => (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS },
  );
}

export function useTransferPdf(): ServerFile<typeof getTransferPdf> {
  return useServerFile(getTransferPdf);
}
