import type { Invoice } from '@invoicing/contract/invoices';
import type { Payment } from '@invoicing/contract/payments';
import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import { listSettlementLines } from '@invoicing/domain/invoice-lines';
import { calculateBalanceDue, calculateOverpayment, type InvoiceSettlement } from '@invoicing/domain/invoice-status';
import { sumAmounts } from '@invoicing/domain/money';
import { createPdf, setTextStyle } from '../../pdf/create-pdf.ts';
import { drawTextBlock, drawTextColumns, drawValues } from '../../pdf/draw-blocks.ts';
import { describeParties } from '../invoice-documents/describe-parties.ts';

/** Leaves out the later payments, which may exist by the time the receipt is rendered. */
function getSettlementAfter(invoice: Invoice, payment: Payment): InvoiceSettlement {
  const payments = invoice.payments.slice(0, invoice.payments.indexOf(payment) + 1);
  return { ...invoice, paidMinor: sumAmounts(payments.map(({ amountMinor }) => amountMinor)) };
}

export function renderReceiptPdf(invoice: Invoice, payment: Payment): Promise<Buffer> {
  const { currency, parties } = invoice;
  const details = [
    { label: 'Invoice', value: invoice.number },
    { label: 'Date received', value: formatDate(payment.receivedDate) },
  ];
  if (currency !== 'NGN') {
    details.push(
      { label: 'Value in naira', value: formatMoney(payment.amountNgnKobo) },
      { label: 'Exchange rate', value: formatStoredRate(payment, currency) },
    );
  }

  const settlement = getSettlementAfter(invoice, payment);
  const balanceLines = [
    { label: 'Invoice total', amountMinor: invoice.totalMinor },
    ...listSettlementLines({
      adjustments: invoice.adjustments,
      paidMinor: settlement.paidMinor,
      balanceDueMinor: calculateBalanceDue(settlement),
      overpaidMinor: calculateOverpayment(settlement),
    }),
  ];

  return createPdf('Receipt', (pdf) => {
    setTextStyle(pdf, 'muted').text(`No. ${payment.id.slice(0, 8).toUpperCase()}`);
    drawTextBlock(pdf, 'Received with thanks', formatMoney(payment.amountMinor, currency), 'amount');
    if (parties !== null) {
      drawTextColumns(pdf, describeParties(parties));
    }
    drawValues(pdf, details, 'Payment');
    drawValues(
      pdf,
      balanceLines.map((line) => ({ ...line, value: formatMoney(line.amountMinor, currency) })),
      'After this payment',
    );
  });
}
