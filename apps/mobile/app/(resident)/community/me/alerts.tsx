export { SavedSearchesScreen as default } from '../../../../src/features/market/saved-searches/saved-searches-screen';
