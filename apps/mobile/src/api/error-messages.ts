import type { ErrorCode } from '@invoicing/contract/errors';
import { getFailure } from './api-error';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

export const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  validation_failed: "Some of the details aren't right. Check them and try again.",
  amount_too_large: 'This amount is too large.',
  allocations_exceed_credit: "You can't assign more than the amount that came in.",
  unsupported_image: "This file isn't a JPEG or PNG photo. Choose another photo.",
  unreadable_file: "We couldn't read this file. Choose a CSV or Excel (.xlsx) file.",

  unsupported_encoding: 'We couldn\'t read this file. In your spreadsheet, save it as Excel (.xlsx) or "CSV UTF-8".',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  invalid_sign_in_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_signature: GENERIC_MESSAGE,

  transfer_authorization_required: 'Enter your transfer PIN on this phone first.',
  invalid_transfer_pin: "That PIN isn't right. Five wrong tries lock it for 24 hours.",
  invalid_identity_number: "That isn't the BVN or NIN you opened your wallet with.",
  transfers_blocked: 'For your safety, transfers are paused for 24 hours after a PIN reset.',

  not_found: "We couldn't find this, or something linked to it. It may have been deleted.",
  bank_account_not_found: "We couldn't find that account. Check the bank and the account number.",

  id_conflict: 'This was already saved with different details. Check it before you start again.',
  client_has_invoices: "This client has invoices, so they can't be deleted. You can archive them instead.",
  client_email_required: "Add the client's e-mail address first.",
  invoice_not_draft: "This invoice has been sent, so it can't be edited.",
  invoice_not_sent: 'This invoice is still a draft. Send it first.',
  invoice_void: 'This invoice has been voided.',
  invoice_already_paid: 'This invoice is already paid.',
  invoice_not_deletable: 'Only drafts and voided invoices can be deleted.',
  invoice_has_payments: "This invoice has payments, so it can't be deleted.",
  payment_not_external: 'This money came into your wallet. Reassign it from the Wallet tab.',

  adjustment_exceeds_balance: 'That is more than the client still owes.',
  kyc_already_submitted: 'We already have your details. See the Wallet tab for the result.',
  transfer_pin_not_set: "You don't have a transfer PIN yet. Open your wallet to set one.",
  wallet_not_active: "Your wallet isn't active, so it can't send money.",
  insufficient_balance: "Your balance doesn't cover this amount and the fee.",
  account_name_changed: 'The name on this account has changed. Check it before you continue.',
  transfer_fee_changed: 'The fee has changed. Check it before you send.',
  transfer_pending: 'A transfer is still on its way. Try again when it has finished.',
  wallet_not_empty: 'Transfer the money out of your wallet first.',
  wallet_expense_immutable: "This expense was paid from your wallet, so its amount and date can't be changed.",
  expense_not_in_review: 'This expense has already been reviewed.',
  too_many_images: 'An expense can have up to 5 receipt photos.',
  recurrence_ended: 'This recurring invoice has ended. Start a new one instead.',
  reminder_already_sent: 'Your client has already had a reminder e-mail today. You can still share one.',
  record_changed: 'This changed while you were working on it. Check it and try again.',

  payload_too_large: 'This is too large to send.',
  image_too_large: 'This photo is too large. Choose a smaller one.',
  import_too_large: 'This file is too large. Use at most 5 MB and 20,000 rows.',

  rate_limited: "That's too many requests at once. Wait a minute and try again.",
  too_many_sign_in_codes: "You've asked for too many codes. Use the latest one, or try again in 15 minutes.",
  sign_in_locked: 'Too many wrong codes were entered for this address. Try again tomorrow.',
  transfer_pin_locked: 'Too many wrong PINs. Try again in 24 hours.',
  pin_reset_locked: 'Too many tries to reset your PIN. Try again in 24 hours.',
  email_quota_exceeded: "You've reached today's e-mail limit. Share the link instead, or try tomorrow.",
  name_enquiry_quota_exceeded: "You've checked too many accounts. Try again in an hour.",

  internal_error: 'Something went wrong on our side. Please try again.',
  partner_unavailable: "The bank isn't responding. Try again in a few minutes.",
  email_unavailable: "We couldn't send the e-mail. Try again in a few minutes.",
};

/** An error of the app itself, whose `message` is already in the user's words. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  const failure = getFailure(error);
  switch (failure?.kind) {
    case 'network':
      return "We couldn't connect. Check your internet and try again.";
    case 'timeout':
      return 'This is taking too long. Check your internet and try again.';
    case 'error_response':
      return MESSAGES_BY_CODE[failure.code];
    case 'invalid_response':
      return MESSAGES_BY_CODE.internal_error;
    case undefined:
      return GENERIC_MESSAGE;
  }
}
