import type { TransferStatus } from '@invoicing/domain/transfer-status';
import type { Logger } from 'pino';
import { z } from 'zod';

import { PartnerUnavailableError, type TransferRequest, type TransferSubmission } from '../../ports/banking-partner.ts';
import { buildRefusalError, type ApiClient } from './api-client.ts';

const NOT_FOUND_PATTERN = /^transfer not found/i;

/** Every other Paystack status, known or not, is pending. */
const FINAL_STATUSES = new Map<string, TransferStatus>([
  ['success', 'success'],
  ['reversed', 'reversed'],
  ['failed', 'failed'],
  ['abandoned', 'failed'],
  ['blocked', 'failed'],
  ['rejected', 'failed'],
]);

const recipientResponseSchema = z.object({ data: z.object({ recipient_code: z.string() }) });
const transferResponseSchema = z.object({ data: z.object({ status: z.string() }) });

export async function initiateTransfer(
  apiClient: ApiClient,
  logger: Logger,
  request: TransferRequest,
): Promise<TransferSubmission> {
  try {
    return await submitTransfer(apiClient, logger, request);
  } catch (error) {
    if (error instanceof PartnerUnavailableError) {
      return { status: 'unknown', reason: error.message };
    }
    throw error;
  }
}

async function submitTransfer(
  apiClient: ApiClient,
  logger: Logger,
  request: TransferRequest,
): Promise<TransferSubmission> {
  const { reference, accountName, accountNumber, bankCode, amountKobo, note } = request;
  const recipient = await apiClient.tryRequest({
    method: 'POST',
    path: '/transferrecipient',
    body: { type: 'nuban', name: accountName, account_number: accountNumber, bank_code: bankCode, currency: 'NGN' },
    responseSchema: recipientResponseSchema,
  });
  if (recipient.refusal) {
    return { status: 'rejected', reason: recipient.refusal.message };
  }

  const recipientCode = recipient.body.data.recipient_code;
  const { body, refusal } = await apiClient.tryRequest({
    method: 'POST',
    path: '/transfer',
    body: { source: 'balance', amount: amountKobo, recipient: recipientCode, reference, reason: note ?? undefined },
    responseSchema: transferResponseSchema,
  });
  if (!refusal) {
    return { status: convertStatus(logger, reference, body.data.status) };
  }
  if (refusal.code === 'duplicate_transfer_reference') {
    // The transfer exists, so it is pending even if the verify endpoint does not list it yet.
    return (await getTransfer(apiClient, logger, reference)) ?? { status: 'pending' };
  }
  if (refusal.code === 'insufficient_balance') {
    logger.error(
      { alert: 'partner_balance_insufficient', reference },
      'The Paystack balance does not cover a transfer',
    );
  }
  return { status: 'rejected', reason: refusal.message };
}

export async function getTransfer(
  apiClient: ApiClient,
  logger: Logger,
  reference: string,
): Promise<{ status: TransferStatus } | null> {
  const { body, refusal } = await apiClient.tryRequest({
    method: 'GET',
    path: `/transfer/verify/${encodeURIComponent(reference)}`,
    responseSchema: transferResponseSchema,
  });
  if (!refusal) {
    return { status: convertStatus(logger, reference, body.data.status) };
  }
  if (NOT_FOUND_PATTERN.test(refusal.message)) {
    return null;
  }
  throw buildRefusalError(refusal);
}

function convertStatus(logger: Logger, reference: string, paystackStatus: string): TransferStatus {
  if (paystackStatus === 'otp') {
    logger.error({ alert: 'transfer_otp_required', reference }, 'Paystack holds a transfer for OTP confirmation');
  }
  return FINAL_STATUSES.get(paystackStatus) ?? 'pending';
}
