export { CommunityScreen as default } from '../../../src/features/community/community-screen';
