export { MyCommunityScreen as default } from '../../../../src/features/community/membership/my-community-screen';
