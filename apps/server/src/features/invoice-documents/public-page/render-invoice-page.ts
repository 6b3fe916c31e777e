import { divideDecimals } from '@invoicing/domain/decimal';
import { formatDate } from '@invoicing/domain/format-date';
import { formatMoney, formatStoredRate } from '@invoicing/domain/format-money';
import { listSettlementLines, listTotalLines } from '@invoicing/domain/invoice-lines';
import { html } from 'hono/html';
import { describeParties } from '../describe-parties.ts';
import type { InvoiceDocument, PaymentDetails } from '../get-invoice-document.ts';
import { type Html, renderLayout } from './render-layout.ts';

function renderRow(label: string, value: string, copyValue?: string): Html {
  const copyButton =
    copyValue &&
    html`<button hidden value="${copyValue}" aria-label="Copy ${label.toLowerCase()}" aria-live="polite">Copy</button>`;
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}${copyButton}</dd>
  </div>`;
}

function renderBalance({ status, balanceDueMinor, currency, dueDate }: InvoiceDocument): Html {
  const caption =
    status === 'overdue'
      ? html`<small class="overdue">Overdue. The balance was due on ${formatDate(dueDate)}</small>`
      : html`<small>Balance due by ${formatDate(dueDate)}</small>`;
  return html`<p class="amount">${formatMoney(balanceDueMinor, currency)}</p>
    ${caption}`;
}

function renderClosedNotice({ status }: InvoiceDocument): Html {
  return status === 'void'
    ? html`<p class="notice void"><strong>This invoice is void.</strong> It was cancelled, so please do not pay it.</p>`
    : html`<p class="notice"><strong>This invoice is paid.</strong> Thank you. Nothing more is due.</p>`;
}

function renderPaymentDetails(invoice: InvoiceDocument, { account, nairaValue, instructions }: PaymentDetails): Html {
  const { currency, paymentReference } = invoice;
  const nairaSection =
    nairaValue &&
    html`<section>
      <dl class="wide">
        ${renderRow('Amount in naira', formatMoney(nairaValue.amountNgnKobo), divideDecimals(nairaValue.amountNgnKobo, 100, 2))}
      </dl>
      <small>${formatStoredRate(nairaValue, currency)}</small>
    </section>`;
  const accountRows = account && [
    renderRow('Bank', account.bankName),
    renderRow('Account name', account.accountName),
    renderRow('Account number', account.accountNumber, account.accountNumber),
    renderRow('Reference', paymentReference, paymentReference),
  ];
  const accountSection =
    accountRows &&
    html`<section>
      <h2>Pay by bank transfer</h2>
      <dl>${accountRows}</dl>
      <small class="notice">Put the reference in the narration to get your receipt straight away.</small>
    </section>`;
  const instructionsSection =
    instructions &&
    html`<section>
      <h2>Pay in ${currency}</h2>
      <p class="multiline">${instructions}</p>
    </section>`;
  const contactNotice =
    account === null &&
    instructions === null &&
    html`<p class="notice">Ask ${invoice.parties.supplier.name} for their payment details.</p>`;
  return html`${nairaSection}${accountSection}${instructionsSection}${contactNotice}`;
}

function renderItems(invoice: InvoiceDocument): Html {
  const { currency } = invoice;
  const itemRows = invoice.items.map(
    (item) =>
      html`<div>
        <dt>
          <span class="multiline">${item.description}</span>
          <small>${item.quantity} × ${formatMoney(item.unitPriceMinor, currency)}</small>
        </dt>
        <dd>${formatMoney(item.amountMinor, currency)}</dd>
      </div>`,
  );
  const totalRows = [...listTotalLines(invoice), ...listSettlementLines(invoice)].map(
    (line) =>
      html`<div class="${line.isTotal && 'total'}">
        <dt>${line.label}</dt>
        <dd>${formatMoney(line.amountMinor, currency)}</dd>
      </div>`,
  );
  return html`<section><dl>${itemRows}${totalRows}</dl></section>`;
}

function renderDetails({ parties, issueDate, notes }: InvoiceDocument): Html {
  const blocks = [
    ...describeParties(parties),
    { heading: 'Issued', text: formatDate(issueDate) },
    { heading: 'Notes', text: notes },
  ];
  return html`<section>
    ${blocks.map(
      ({ heading, text }) =>
        text &&
        html`<div>
          <small>${heading}</small>
          <p class="multiline">${text}</p>
        </div>`,
    )}
  </section>`;
}

export function renderInvoicePage(invoice: InvoiceDocument): Promise<string> {
  const { number, parties, paymentDetails } = invoice;
  return renderLayout(
    `Invoice ${number} from ${parties.supplier.name}`,
    html`<header>
        <h1>${parties.supplier.name}</h1>
        <small>Invoice ${number} for ${parties.client.name}</small> ${paymentDetails && renderBalance(invoice)}
      </header>
      ${paymentDetails ? renderPaymentDetails(invoice, paymentDetails) : renderClosedNotice(invoice)}
      ${renderItems(invoice)} ${renderDetails(invoice)}
      <a class="download" href="${invoice.publicToken}/pdf">Download PDF</a>`,
  );
}

export function renderNotFoundPage(): Promise<string> {
  return renderLayout(
    'Invoice not found',
    html`<header>
      <h1>We couldn't find this invoice</h1>
      <small>Check the link, or ask the sender for a new one.</small>
    </header>`,
  );
}
