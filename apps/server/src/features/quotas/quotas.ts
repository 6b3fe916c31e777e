import type { ErrorCode } from '@invoicing/contract/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@invoicing/domain/dates';

export interface Quota {
  limit: number;
  windowMs: number;
  errorCode: ErrorCode;
  /** A lockout's window restarts at the use that reaches the limit. Any other window starts at the first use. */
  isLockout: boolean;
}

export const QUOTAS = {
  sign_in_codes: { limit: 5, windowMs: 15 * MINUTE_MS, errorCode: 'too_many_sign_in_codes', isLockout: false },
  sign_in_failures: { limit: 10, windowMs: DAY_MS, errorCode: 'sign_in_locked', isLockout: false },
  pin_attempts: { limit: 5, windowMs: DAY_MS, errorCode: 'transfer_pin_locked', isLockout: true },
  pin_reset_attempts: { limit: 5, windowMs: DAY_MS, errorCode: 'pin_reset_locked', isLockout: true },
  emails: { limit: 200, windowMs: DAY_MS, errorCode: 'email_quota_exceeded', isLockout: false },
  name_enquiries: { limit: 100, windowMs: HOUR_MS, errorCode: 'name_enquiry_quota_exceeded', isLockout: false },
} satisfies Record<string, Quota>;

export type QuotaName = keyof typeof QUOTAS;
