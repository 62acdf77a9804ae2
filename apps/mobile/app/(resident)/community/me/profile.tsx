export { MemberProfileScreen as default } from '../../../../src/features/community/membership/member-profile-screen';
