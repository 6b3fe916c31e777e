import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns 32 URL-safe characters with 192 bits of entropy. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/**
 * For a value short enough to guess, which a plain hash would not protect in a leaked database. `subject` makes equal
 * values of different owners unequal.
 */
export function calculateHmac(hmacSecret: string, subject: string, value: string): string {
  return createHmac('sha256', hmacSecret)
    .update(JSON.stringify([subject, value]))
    .digest('hex');
}

export function areHmacsEqual(firstHmac: string, secondHmac: string): boolean {
  return timingSafeEqual(Buffer.from(firstHmac), Buffer.from(secondHmac));
}
