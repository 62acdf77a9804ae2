export { InboxScreen as default } from '../../../src/features/messages/inbox/inbox-screen';
