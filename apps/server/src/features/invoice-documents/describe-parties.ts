import type { InvoiceParties } from '@invoicing/contract/invoices';

function joinLines(lines: (string | null)[]): string {
  return [...new Set(lines)].filter(Boolean).join('\n');
}

export function describeParties({ supplier, client }: InvoiceParties): { heading: string; text: string }[] {
  const taxIdLine = supplier.taxId && `Tax ID: ${supplier.taxId}`;
  const registrationLine = supplier.registrationNumber && `Registration number: ${supplier.registrationNumber}`;
  return [
    {
      heading: 'From',
      text: joinLines([supplier.name, supplier.address, supplier.email, supplier.phone, taxIdLine, registrationLine]),
    },
    { heading: 'To', text: joinLines([client.name, client.address, client.email, client.phone]) },
  ];
}
