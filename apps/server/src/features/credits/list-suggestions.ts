import type { Suggestion } from '@invoicing/contract/credits';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import { getQuoteRange } from '@invoicing/domain/convert-credit';
import { getEnclosingRange } from '@invoicing/domain/dates';
import { suggestInvoices } from '@invoicing/domain/suggest-invoices';
import type { Database } from '../../database/database.ts';
import { listDollarRates } from '../fx-rates/queries.ts';
import { listCandidateInvoices, listSenderClientIds } from './queries.ts';

const MAX_SUGGESTION_COUNT = 5;

/** Returns the suggestions, by id, for those of `transactions` that have an unassigned part. */
export async function listSuggestions(
  database: Database,
  profileId: string,
  transactions: WalletTransaction[],
  maxCount = MAX_SUGGESTION_COUNT,
): Promise<Map<string, Suggestion[]>> {
  const credits = transactions.filter(
    ({ creditType, unallocatedKobo }) => creditType === 'unassigned' && unallocatedKobo > 0,
  );
  if (credits.length === 0) {
    return new Map();
  }

  const { fromDate, toDate } = getEnclosingRange(credits.map(({ date }) => date));
  const [newestInvoices, dollarRates, creditsWithSenders] = await Promise.all([
    listCandidateInvoices(database, profileId),
    listDollarRates(database, { fromDate: getQuoteRange(fromDate).fromDate, toDate }),
    Promise.all(
      credits.map(async (credit) => ({
        ...credit,
        knownClientIds: await listSenderClientIds(database, profileId, credit.counterpartyName),
      })),
    ),
  ]);
  // Among equally likely invoices, clients usually pay the oldest.
  const invoices = newestInvoices.toReversed();

  return new Map(
    creditsWithSenders.map((credit) => [
      credit.id,
      suggestInvoices(credit, invoices, dollarRates)
        .slice(0, maxCount)
        .map(({ invoice, ...suggestion }) => ({
          ...suggestion,
          invoiceId: invoice.id,
          invoiceNumber: invoice.number,
          clientName: invoice.clientName,
        })),
    ]),
  );
}
