export { BookmarksScreen as default } from '../../../../src/features/community/membership/collection-screens';
