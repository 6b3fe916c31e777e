import { formatMoney } from '@invoicing/domain/format-money';
import { format } from 'date-fns';
import { html } from 'hono/html';

import type { FakeCustomer } from '../fake-bank/accounts.ts';
import type { FakeBankingPartner } from '../fake-bank/fake-banking-partner.ts';
import type { FakeTransfer } from '../fake-bank/transfers.ts';
import type { InboxEmail, SmtpInbox } from '../smtp-inbox.ts';

const MAX_ROW_COUNT = 30;

type Html = ReturnType<typeof html>;

export function renderPage(bank: FakeBankingPartner, inbox: SmtpInbox): Html {
  const customers = [...bank.customers.values()].reverse();
  const kycRequests = customers.filter(({ state }) => state.status === 'pending');
  const transfers = [...bank.transfers.values()].reverse();
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dev console</title>
        <link rel="stylesheet" href="/page.css" />
        <script type="module" src="/page.js"></script>
      </head>
      <body>
        <h1>Dev console</h1>
        <p>Read the e-mails that the server sends, and act as the bank. No real money moves.</p>
        <main>
          <section>
            <h2>Inbox</h2>
            ${renderList('emails', inbox.listEmails(), renderEmail, 'Sign-in codes, invoices and receipts appear here.')}
          </section>
          <div>
            <section>
              <h2>Pay into an account</h2>
              ${renderCreditForm(customers)}
            </section>
            <section>
              <h2>KYC requests</h2>
              ${renderList('kyc', kycRequests, renderKycRequest, 'An identity number ending in 0002 waits here.')}
            </section>
            <section>
              <h2>Transfers</h2>
              ${renderList('transfers', transfers, renderTransfer, 'A transfer to an account ending in 0002 waits here.')}
            </section>
          </div>
        </main>
        <output></output>
      </body>
    </html>`;
}

function renderList<Row>(id: string, rows: Row[], renderRow: (row: Row) => Html, emptyText: string): Html {
  const items = rows.slice(0, MAX_ROW_COUNT).map((row) => html`<li>${renderRow(row)}</li>`);
  return html`<ul id="${id}" data-live>
    ${items.length > 0 ? items : html`<li><small>${emptyText}</small></li>`}
  </ul>`;
}

function renderEmail({ id, to, subject, receivedAt, attachments }: InboxEmail): Html {
  const attachmentLinks = attachments.map(
    ({ filename }, index) => html` · <a href="/emails/${id}/attachments/${index}" target="_blank">${filename}</a>`,
  );
  return html`<div><a href="/emails/${id}" target="_blank">${subject}</a><small>To ${to}${attachmentLinks}</small></div>
    <small>${format(receivedAt, 'HH:mm:ss')}</small>`;
}

function renderCreditForm(customers: FakeCustomer[]): Html {
  const accountOptions = customers.map(({ name, state }) =>
    state.status === 'active'
      ? html`<option value="${state.accountNumber}">${state.accountNumber} · ${name}</option>`
      : '',
  );
  return html`<form action="/bank/credits" class="fields">
    <label
      >Account
      <select id="accounts" name="accountNumber" required data-live>
        ${accountOptions}
      </select></label
    >
    <label>Amount in naira <input name="amountNaira" type="number" min="0.01" step="0.01" required /></label>
    <label>Narration <input name="reference" placeholder="The invoice's reference" /></label>
    <label>Sender <input name="senderName" /></label>
    <button>Pay</button>
  </form>`;
}

function renderKycRequest({ profileId, name }: FakeCustomer): Html {
  return html`<div>${name}</div>
    <form action="/bank/kyc/${profileId}/events">
      <button name="status" value="active">Approve</button>
      <button name="status" value="rejected">Reject</button>
    </form>`;
}

function renderTransfer({ reference, accountName, amountKobo, status }: FakeTransfer): Html {
  return html`<div>${formatMoney(amountKobo, 'NGN')} to ${accountName}<small>${status}</small></div>
    <form action="/bank/transfers/${reference}/events">
      ${status === 'pending' ? html`<button name="status" value="success">Pay</button>` : ''}
      ${status === 'pending' ? html`<button name="status" value="failed">Fail</button>` : ''}
      ${status === 'success' ? html`<button name="status" value="reversed">Reverse</button>` : ''}
    </form>`;
}
