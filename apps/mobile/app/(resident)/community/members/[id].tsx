export { MemberScreen as default } from '../../../../src/features/community/members/member-screen';
