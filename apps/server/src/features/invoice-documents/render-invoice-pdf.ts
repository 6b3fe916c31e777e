import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import { listSettlementLines, listTotalLines } from '@invoicing/domain/invoice-lines';
import { createPdf, type Pdf, setTextStyle } from '../../pdf/create-pdf.ts';
import { drawTable, drawTextBlock, drawTextColumns, drawValues } from '../../pdf/draw-blocks.ts';
import { describeParties } from './describe-parties.ts';
import type { InvoiceDocument, PaymentDetails } from './get-invoice-document.ts';

function drawHeadline(pdf: Pdf, { status, balanceDueMinor, totalMinor, currency }: InvoiceDocument): void {
  if (status === 'void') {
    drawTextBlock(pdf, 'This invoice was cancelled. Please do not pay it.', 'Void', 'amount');
  } else if (status === 'paid') {
    drawTextBlock(pdf, 'Paid in full', formatMoney(totalMinor, currency), 'amount');
  } else {
    drawTextBlock(
      pdf,
      status === 'draft' ? 'Draft, not yet sent' : 'Amount due',
      formatMoney(balanceDueMinor, currency),
      'amount',
    );
  }
}

function drawPaymentDetails(
  pdf: Pdf,
  invoice: InvoiceDocument,
  { account, nairaValue, instructions }: PaymentDetails,
): void {
  if (account !== null) {
    const values = [
      { label: 'Bank', value: account.bankName },
      { label: 'Account name', value: account.accountName },
      { label: 'Account number', value: account.accountNumber },
      { label: 'Reference, for the narration', value: invoice.paymentReference },
    ];
    if (nairaValue !== null) {
      values.push(
        { label: 'Amount in naira', value: formatMoney(nairaValue.amountNgnKobo) },
        { label: 'Exchange rate', value: formatStoredRate(nairaValue, invoice.currency) },
      );
    }
    drawValues(pdf, values, 'Pay by bank transfer');
  }
  if (instructions !== null) {
    drawTextBlock(pdf, `Pay in ${invoice.currency}`, instructions);
  }
  drawTextBlock(pdf, 'View online', invoice.publicUrl);
}

export function renderInvoicePdf(invoice: InvoiceDocument): Promise<Buffer> {
  const { currency } = invoice;
  const itemRows = invoice.items.map((item) => [
    item.description,
    item.quantity,
    formatMoney(item.unitPriceMinor, currency),
    formatMoney(item.amountMinor, currency),
  ]);
  const totals = [...listTotalLines(invoice), ...listSettlementLines(invoice)].map((line) => ({
    ...line,
    value: formatMoney(line.amountMinor, currency),
  }));

  return createPdf(`Invoice ${invoice.number}`, (pdf) => {
    setTextStyle(pdf, 'muted').text(`Issued ${formatDate(invoice.issueDate)} · Due ${formatDate(invoice.dueDate)}`);
    drawHeadline(pdf, invoice);
    drawTextColumns(pdf, describeParties(invoice.parties));
    drawTable(pdf, ['Description', 'Quantity', 'Unit price', 'Amount'], itemRows);
    drawValues(pdf, totals);
    if (invoice.paymentDetails !== null) {
      drawPaymentDetails(pdf, invoice, invoice.paymentDetails);
    }
    if (invoice.notes !== null) {
      drawTextBlock(pdf, 'Notes', invoice.notes);
    }
  });
}
