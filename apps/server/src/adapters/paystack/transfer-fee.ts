const FEE_TIERS = [
  { maxAmountKobo: 5_000_00, feeKobo: 10_00 },
  { maxAmountKobo: 50_000_00, feeKobo: 25_00 },
];
const TOP_TIER_FEE_KOBO = 50_00;
const STAMP_DUTY = { minAmountKobo: 10_000_00, feeKobo: 50_00 };

/** Returns what Paystack deducts for a transfer of amountKobo, stamp duty included. Its API does not quote fees. */
export function calculateTransferFee(amountKobo: number): number {
  const feeKobo = FEE_TIERS.find((tier) => amountKobo <= tier.maxAmountKobo)?.feeKobo ?? TOP_TIER_FEE_KOBO;
  const stampDutyKobo = amountKobo >= STAMP_DUTY.minAmountKobo ? STAMP_DUTY.feeKobo : 0;
  return feeKobo + stampDutyKobo;
}
