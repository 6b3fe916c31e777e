export { BusinessDetailsScreen as default } from '../../../../features/settings/business-details-screen';
