export { NewVendorScreen as default } from '../../../features/vendors/vendor-editor-screen';
