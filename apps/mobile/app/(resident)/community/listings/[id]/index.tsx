export { ListingScreen as default } from '../../../../../src/features/market/detail/listing-screen';
