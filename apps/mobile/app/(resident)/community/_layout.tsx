export { CommunityLayout as default } from '../../../src/features/community/community-layout';
