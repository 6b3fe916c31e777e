import type { ImportError } from './imports.ts';

const CAUSES: Record<ImportError['code'], string> = {
  missing_column: 'is missing. Add a heading row with this column.',
  duplicate_column: 'appears more than once. Keep one of these columns.',
  multiple_sheets: 'More than one sheet has these headings. Save each sheet as its own file.',
  unbalanced_quotes: 'A quotation mark is misplaced or not closed.',
  extra_cells: 'It has more cells than there are headings. Put quotation marks around a value that has a comma.',
  missing_value: 'is empty.',
  invalid_date: 'is not a date. Put the day first, like 27/03/2026.',
  invalid_amount: 'is not an amount above zero, like 12,500.50.',
  too_many_decimals: 'has more than two decimal places.',
  amount_too_large: 'is too large.',
  invalid_currency: 'is not NGN, USD, EUR or GBP.',
  conflicting_currency: 'is in another currency than its row or heading says.',
  invalid_email: 'is not an e-mail address.',
  invalid_phone: 'is not a phone number.',
  invalid_text: 'is too long or has unreadable characters.',
};

/** 'Date "31/02/2026" is not a date. …' */
export function describeImportError({ code, column, value }: ImportError): string {
  return [column, value && `"${value}"`, CAUSES[code]].filter(Boolean).join(' ');
}
