import { expect, test } from 'vitest';
import { suggestInvoices } from '../src/suggest-invoices.ts';

const INVOICE = {
  number: 'INV-0012',
  clientId: 'delta',
  clientName: 'Délta Foods Ltd',
  currency: 'NGN',
  totalMinor: 129_000_00,
  vatMinor: 9_000_00,
  balanceDueMinor: 129_000_00,
};
const CREDIT = {
  unallocatedKobo: 50_000_00,
  date: '2027-01-07',
  note: null,
  counterpartyName: null,
  knownClientIds: [],
};

test.each([
  [{ note: 'MOB/UTO/KORA/inv 12/48213' }, 'invoice_number'],
  [{ note: 'webAppINV0012 To Wema Bank' }, 'invoice_number'],
  [{ unallocatedKobo: 129_000_00 }, 'amount'],
  [{ unallocatedKobo: 123_000_00 }, 'amount_less_withholding'],
  [{ knownClientIds: ['delta'] }, 'known_sender'],
  [{ counterpartyName: 'DELTA FOODS NIGERIA LIMITED' }, 'sender_name'],
])('a credit with %o is suggested by %s', (fields, reason) => {
  expect(suggestInvoices({ ...CREDIT, ...fields }, [INVOICE], [])).toMatchObject([{ reasons: [reason] }]);
});

test.each([{}, { note: 'INV-00123' }, { counterpartyName: 'ZUMA FOODS LTD' }])(
  'a credit with %o gets no suggestion',
  (fields) => {
    expect(suggestInvoices({ ...CREDIT, ...fields }, [INVOICE], [])).toEqual([]);
  },
);

test('an invoice number outranks an equal amount', () => {
  const invoiceOfEqualAmount = { ...INVOICE, number: 'INV-0011', balanceDueMinor: 50_000_00 };

  const suggestions = suggestInvoices({ ...CREDIT, note: 'INV-0012' }, [invoiceOfEqualAmount, INVOICE], []);

  expect(suggestions.map(({ invoice }) => invoice.number)).toEqual(['INV-0012', 'INV-0011']);
});
