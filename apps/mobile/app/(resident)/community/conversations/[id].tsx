export { ConversationScreen as default } from '../../../../src/features/messages/conversation/conversation-screen';
