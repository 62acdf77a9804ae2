export { BlockedMembersScreen as default } from '../../../../src/features/community/moderation/blocked-members-screen';
