export { NewListingScreen as default } from '../../../../src/features/market/form/listing-form';
