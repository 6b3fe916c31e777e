import { HOUR_MS } from './dates.ts';

/** A lost rejection event looks like a pending request, so a pending request can be resubmitted after an hour. */
export function canSubmitKyc(wallet: { status: string; kycSubmittedAt: string | null }, now: Date): boolean {
  if (wallet.kycSubmittedAt === null || wallet.status === 'rejected') {
    return true;
  }
  return wallet.status === 'pending' && now.getTime() - Date.parse(wallet.kycSubmittedAt) >= HOUR_MS;
}
