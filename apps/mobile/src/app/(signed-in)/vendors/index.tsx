export { VendorListScreen as default } from '../../../features/vendors/vendor-list-screen';
