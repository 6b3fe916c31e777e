/** Returns the error of the mutation that was submitted last, so that a later action clears an earlier failure. */
export function getLatestError(mutations: readonly { submittedAt: number; error: unknown }[]): unknown {
  const latestSubmittedAt = Math.max(...mutations.map((mutation) => mutation.submittedAt));
  return mutations.find((mutation) => mutation.submittedAt === latestSubmittedAt)?.error;
}
