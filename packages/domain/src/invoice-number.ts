/** "INV-0001". */
export function formatInvoiceNumber(invoicePrefix: string, invoiceNo: number): string {
  return `${invoicePrefix}-${String(invoiceNo).padStart(4, '0')}`;
}
