export { SearchScreen as default } from '../../../src/features/community/search/search-screen';
