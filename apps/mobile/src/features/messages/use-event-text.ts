import type { Member, MessageType } from '@serambi/contracts/community';
import { useTranslation } from 'react-i18next';
import { useMemberText } from '../community/members/use-member-text';

interface ConversationEvent {
  type: Exclude<MessageType, 'text'>;
  isMine: boolean;
}

/** Returns a function that describes a shared unit or a seller's action in one sentence. */
export function useEventText(): (event: ConversationEvent, peer: Member) => string {
  const { t } = useTranslation('messages');
  const { getMemberName } = useMemberText();
  return ({ type, isMine }, peer) =>
    t(`events.${type}.${isMine ? 'outgoing' : 'incoming'}`, { name: getMemberName(peer) });
}
