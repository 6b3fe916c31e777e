import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  amount_too_large: 400,
  allocations_exceed_credit: 400,
  unsupported_image: 400,
  unreadable_file: 400,
  unsupported_encoding: 400,

  unauthenticated: 401,
  invalid_sign_in_code: 401,
  invalid_signature: 401,

  transfer_authorization_required: 403,
  invalid_transfer_pin: 403,
  invalid_identity_number: 403,
  transfers_blocked: 403,

  not_found: 404,
  bank_account_not_found: 404,

  id_conflict: 409,
  client_has_invoices: 409,
  client_email_required: 409,
  invoice_not_draft: 409,
  invoice_not_sent: 409,
  invoice_void: 409,
  invoice_already_paid: 409,
  invoice_not_deletable: 409,
  invoice_has_payments: 409,
  payment_not_external: 409,

  adjustment_exceeds_balance: 409,
  kyc_already_submitted: 409,
  transfer_pin_not_set: 409,
  wallet_not_active: 409,
  insufficient_balance: 409,
  account_name_changed: 409,
  transfer_fee_changed: 409,
  transfer_pending: 409,
  wallet_not_empty: 409,
  wallet_expense_immutable: 409,
  expense_not_in_review: 409,
  too_many_images: 409,
  recurrence_ended: 409,
  reminder_already_sent: 409,
  record_changed: 409,

  payload_too_large: 413,
  image_too_large: 413,
  import_too_large: 413,

  rate_limited: 429,
  too_many_sign_in_codes: 429,
  sign_in_locked: 429,
  transfer_pin_locked: 429,
  pin_reset_locked: 429,
  email_quota_exceeded: 429,
  name_enquiry_quota_exceeded: 429,

  internal_error: 500,
  partner_unavailable: 503,
  email_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUS_CODES;
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_CODES).filter(isErrorCode)),
    message: z.string(),
    /** Messages in the user's words, by field path such as "items.0.quantity". */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
