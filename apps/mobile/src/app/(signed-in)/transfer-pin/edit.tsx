export { ChangePinScreen as default } from '../../../features/security/change-pin-screen';
