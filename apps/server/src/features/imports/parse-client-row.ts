import { clientFieldsSchema, type NewClient } from '@invoicing/contract/clients';
import type { TableRow } from '../../spreadsheets/read-table.ts';
import { buildCellError, type ParsedRow } from './parsed-row.ts';

export const CLIENT_COLUMNS = {
  name: { headings: ['Name', 'Client', 'Client name', 'Customer', 'Customer name', 'Full name'], isRequired: true },
  email: { headings: ['Email', 'Email address'] },
  phone: { headings: ['Phone', 'Phone number', 'Phone no', 'Mobile', 'Mobile number', 'Telephone', 'Tel'] },
  address: { headings: ['Address', 'Billing address'] },
};

const ERROR_CODES = [
  ['name', 'invalid_text'],
  ['email', 'invalid_email'],
  ['phone', 'invalid_phone'],
  ['address', 'invalid_text'],
] as const;

export function parseClientRow(row: TableRow<keyof typeof CLIENT_COLUMNS>): ParsedRow<Omit<NewClient, 'id'>> {
  const { rowNumber, getCell } = row;
  const result = clientFieldsSchema.safeParse({
    name: getCell('name'),
    email: getCell('email'),
    phone: getCell('phone'),
    address: getCell('address'),
  });
  if (result.success) {
    return { rowNumber, fields: result.data };
  }
  const invalidKeys = result.error.issues.map((issue) => issue.path[0]);
  return {
    errors: ERROR_CODES.filter(([key]) => invalidKeys.includes(key)).map(([key, code]) =>
      buildCellError(row, key, code),
    ),
  };
}
