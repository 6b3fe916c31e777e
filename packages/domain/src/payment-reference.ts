const PREFIX = 'PY';
const RANDOM_LENGTH = 6;
// Omits 0, O, 1, I and L, which payers confuse.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
// The lookahead finds overlapping candidates, as in "HAPPYPY7K4M9X".
const CANDIDATE_PATTERN = new RegExp(`(?=(${PREFIX}[${ALPHABET}]{${RANDOM_LENGTH}}))`, 'g');

/** `getRandomIndex(length)` returns an integer from 0 to length - 1. */
export function generatePaymentReference(getRandomIndex: (length: number) => number): string {
  return (
    PREFIX + Array.from({ length: RANDOM_LENGTH }, () => ALPHABET.charAt(getRandomIndex(ALPHABET.length))).join('')
  );
}

/** Banks wrap the payer's text and alter its case and punctuation. */
export function normalizeNarration(narration: string): string {
  return narration.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns every substring of the normalized narration that has the form of a payment reference. */
export function findReferenceCandidates(narration: string): string[] {
  return [...normalizeNarration(narration).matchAll(CANDIDATE_PATTERN)].flatMap((match) => match[1] ?? []);
}
