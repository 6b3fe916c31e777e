import { multiplyAmount } from './money.ts';

/** A payment or a withholding tax adjustment. */
interface Collection {
  amountMinor: number;
  amountNgnKobo: number;
}

/**
 * Adds the naira value of its VAT to each collection; `collections` is in date order. Rounding the running total
 * makes the shares add up to the invoice's VAT exactly, and an overpayment carries no VAT.
 */
export function assignVatShares<Item extends Collection>(
  invoice: { vatMinor: number; totalMinor: number },
  collections: readonly Item[],
): { collection: Item; vatNgnKobo: number }[] {
  let collectedMinor = 0;
  let assignedVatMinor = 0;
  return collections.map((collection) => {
    collectedMinor = Math.min(collectedMinor + collection.amountMinor, invoice.totalMinor);
    const shareMinor = multiplyAmount(invoice.vatMinor, collectedMinor, invoice.totalMinor) - assignedVatMinor;
    assignedVatMinor += shareMinor;
    const vatNgnKobo =
      shareMinor === 0 ? 0 : multiplyAmount(collection.amountNgnKobo, shareMinor, collection.amountMinor);
    return { collection, vatNgnKobo };
  });
}
