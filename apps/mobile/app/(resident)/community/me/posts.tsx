export { MyPostsScreen as default } from '../../../../src/features/community/membership/collection-screens';
