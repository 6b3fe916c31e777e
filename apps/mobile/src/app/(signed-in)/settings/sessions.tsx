export { SessionListScreen as default } from '../../../features/security/session-list-screen';
