export { PaymentInstructionsScreen as default } from '../../../../features/settings/payment-instructions-screen';
