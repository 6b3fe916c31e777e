import type { NairaValue } from '@invoicing/contract/fields';
import type { Invoice, InvoiceParties } from '@invoicing/contract/invoices';
import { getLagosDate } from '@invoicing/domain/dates';
import { buildStoredRate, convertToNgn } from '@invoicing/domain/fx';
import type { Dependencies } from '../../dependencies.ts';
import { getExchangeRate } from '../fx-rates/queries.ts';
import { getCurrentParties } from '../invoices/get-current-parties.ts';
import { getInvoice } from '../invoices/get-invoice.ts';
import { findPublicInvoice, getPaymentOptions } from './queries.ts';

export interface PaymentDetails {
  /** Null unless the wallet is active. */
  account: { bankName: string; accountName: string; accountNumber: string } | null;
  /** The balance of a foreign invoice at today's rate. */
  nairaValue: NairaValue | null;
  instructions: string | null;
}

/** What the public page and the PDF show. */
export interface InvoiceDocument extends Invoice {
  parties: InvoiceParties;
  /** Null when nothing is payable. */
  paymentDetails: PaymentDetails | null;
}

async function getPaymentDetails(
  { database, clock }: Dependencies,
  profileId: string,
  { currency, balanceDueMinor }: Invoice,
): Promise<PaymentDetails> {
  const { bankName, accountName, accountNumber, paymentInstructions } = await getPaymentOptions(database, profileId);
  const account = bankName && accountName && accountNumber ? { bankName, accountName, accountNumber } : null;
  const instructions = paymentInstructions[currency] ?? null;
  if (currency === 'NGN') {
    return { account, nairaValue: null, instructions: account === null ? instructions : null };
  }
  const rate = await getExchangeRate(database, currency, getLagosDate(clock.now()));
  return {
    account,
    nairaValue: { amountNgnKobo: convertToNgn(balanceDueMinor, rate), ...buildStoredRate(rate) },
    instructions,
  };
}

export async function getInvoiceDocument(
  dependencies: Dependencies,
  profileId: string,
  invoiceId: string,
): Promise<InvoiceDocument> {
  const invoice = await getInvoice(dependencies, profileId, invoiceId);
  const isPayable = invoice.status !== 'draft' && invoice.balanceDueMinor > 0;
  return {
    ...invoice,
    parties: invoice.parties ?? (await getCurrentParties(dependencies.database, profileId, invoice.clientId)),
    paymentDetails: isPayable ? await getPaymentDetails(dependencies, profileId, invoice) : null,
  };
}

/** The link of a corrected invoice leads to its correction. */
export async function findPublicDocument(
  dependencies: Dependencies,
  publicToken: string,
): Promise<InvoiceDocument | undefined> {
  const invoice = await findPublicInvoice(dependencies.database, publicToken);
  return invoice && getInvoiceDocument(dependencies, invoice.profileId, invoice.replacementInvoiceId ?? invoice.id);
}
