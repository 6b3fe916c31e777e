export { InvoiceListScreen as default } from '../../../features/invoices/invoice-list-screen';
