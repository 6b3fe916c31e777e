import { convertCredit } from './convert-credit.ts';
import type { Currency } from './currency.ts';
import { convertToNgn, type DollarRate } from './fx.ts';
import { normalizeNarration } from './payment-reference.ts';
import { findWithholdingRate } from './withholding-tax.ts';

export const SUGGESTION_REASONS = [
  'invoice_number',
  'amount',
  'amount_less_withholding',
  'known_sender',
  'sender_name',
] as const;
export type SuggestionReason = (typeof SUGGESTION_REASONS)[number];

const REASON_WEIGHTS: Record<SuggestionReason, number> = {
  invoice_number: 12,
  amount: 5,
  amount_less_withholding: 4,
  known_sender: 2,
  sender_name: 1,
};

/** Words that many unrelated names share. */
const GENERIC_WORDS = new Set([
  'AND',
  'THE',
  'LTD',
  'LIMITED',
  'PLC',
  'INC',
  'LLC',
  'NIG',
  'NIGERIA',
  'COMPANY',
  'ENTERPRISE',
  'ENTERPRISES',
  'GLOBAL',
  'SERVICES',
  'VENTURES',
  'MRS',
]);

export interface UnassignedCredit {
  unallocatedKobo: number;
  date: string;
  note: string | null;
  counterpartyName: string | null;
  /** The clients whose invoices the same sender has paid. */
  knownClientIds: readonly string[];
}

export interface CandidateInvoice {
  number: string;
  clientId: string;
  clientName: string;
  currency: Currency;
  totalMinor: number;
  vatMinor: number;
  balanceDueMinor: number;
}

export interface InvoiceSuggestion<Invoice> {
  invoice: Invoice;
  /** Strongest first. */
  reasons: SuggestionReason[];
  /** The part of the credit to allocate. */
  amountKobo: number;
}

function splitNameWords(name: string): string[] {
  const unaccentedName = name.normalize('NFD').replace(/[\u0300-\u036f']/g, '');
  return unaccentedName
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .filter((word) => word.length > 2 && !GENERIC_WORDS.has(word));
}

/** Banks reorder names and add middle names, so two common words suffice, or the only word of a short name. */
function areNamesSimilar(senderWords: string[], clientName: string): boolean {
  const clientWords = splitNameWords(clientName);
  const commonWordCount = clientWords.filter((word) => senderWords.includes(word)).length;
  return commonWordCount > 0 && commonWordCount >= Math.min(2, senderWords.length, clientWords.length);
}

/** "INV-0012" is found in "inv 12" and "INV0012/48213", but not in "INV-00123". */
function containsInvoiceNumber(narration: string, invoiceNumber: string): boolean {
  const separatorIndex = invoiceNumber.lastIndexOf('-');
  const prefix = normalizeNarration(invoiceNumber.slice(0, separatorIndex));
  const invoiceNo = Number(invoiceNumber.slice(separatorIndex + 1));
  return [...narration.matchAll(/\d+/g)].some(
    (match) => Number(match[0]) === invoiceNo && normalizeNarration(narration.slice(0, match.index)).endsWith(prefix),
  );
}

function compareWithInvoice<Invoice extends CandidateInvoice>(
  credit: UnassignedCredit & { senderWords: string[] },
  invoice: Invoice,
  dollarRates: readonly DollarRate[],
): InvoiceSuggestion<Invoice> {
  const { rate } = convertCredit({ amountKobo: credit.unallocatedKobo, date: credit.date }, invoice, dollarRates);
  const balanceDueKobo = convertToNgn(invoice.balanceDueMinor, rate);
  const matches: Record<SuggestionReason, boolean> = {
    invoice_number: containsInvoiceNumber(credit.note ?? '', invoice.number),
    amount: balanceDueKobo === credit.unallocatedKobo,
    amount_less_withholding: findWithholdingRate(invoice, balanceDueKobo - credit.unallocatedKobo) !== undefined,
    known_sender: credit.knownClientIds.includes(invoice.clientId),
    sender_name: areNamesSimilar(credit.senderWords, invoice.clientName),
  };
  return {
    invoice,
    reasons: SUGGESTION_REASONS.filter((reason) => matches[reason]),
    amountKobo: Math.min(credit.unallocatedKobo, balanceDueKobo),
  };
}

function calculateScore({ reasons }: InvoiceSuggestion<unknown>): number {
  return reasons.reduce((score, reason) => score + REASON_WEIGHTS[reason], 0);
}

/** Returns the invoices that `credit` may pay, best first. Equal scores keep the order of `invoices`. */
export function suggestInvoices<Invoice extends CandidateInvoice>(
  credit: UnassignedCredit,
  invoices: readonly Invoice[],
  dollarRates: readonly DollarRate[],
): InvoiceSuggestion<Invoice>[] {
  const parsedCredit = { ...credit, senderWords: splitNameWords(credit.counterpartyName ?? '') };
  return invoices
    .map((invoice) => compareWithInvoice(parsedCredit, invoice, dollarRates))
    .filter(({ reasons }) => reasons.length > 0)
    .sort((left, right) => calculateScore(right) - calculateScore(left));
}
