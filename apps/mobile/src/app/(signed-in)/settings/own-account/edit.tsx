export { OwnAccountScreen as default } from '../../../../features/settings/own-account-screen';
