import { historyEndpoints } from '@invoicing/contract/history';
import { paymentEndpoints } from '@invoicing/contract/payments';
import { receiptEndpoints } from '@invoicing/contract/receipts';
import { type ApiList, type ApiMutation, useApiList, useApiMutation } from '../../api/hooks';
import { type ServerFile, useServerFile } from '../../api/use-server-file';

const { recordExternalPayment, reverseExternalPayment } = paymentEndpoints;
const { sendReceipt, getReceiptPdf } = receiptEndpoints;
const { listClientPayments } = historyEndpoints;

export function useClientPayments(clientId: string): ApiList<typeof listClientPayments> {
  return useApiList(listClientPayments, { query: { clientId } });
}

export function useRecordExternalPayment(): ApiMutation<typeof recordExternalPayment> {
  return useApiMutation(recordExternalPayment);
}

export function useReverseExternalPayment(): ApiMutation<typeof reverseExternalPayment> {
  return useApiMutation(reverseExternalPayment);
}

export function useSendReceipt(): ApiMutation<typeof sendReceipt> {
  return useApiMutation(sendReceipt);
}

export function useReceiptPdf(): ServerFile<typeof getReceiptPdf> {
  return useServerFile(getReceiptPdf);
}
