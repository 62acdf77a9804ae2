export { NewProviderScreen as default } from '../../../../src/features/recommendations/new-provider-screen';
