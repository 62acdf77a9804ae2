export { ProviderScreen as default } from '../../../../src/features/recommendations/provider-screen';
