export { InvoiceDefaultsScreen as default } from '../../../../features/settings/invoice-defaults-screen';
