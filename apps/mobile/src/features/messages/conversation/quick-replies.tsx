import { createIdempotencyHeaders } from '@serambi/api-client';
import type { Conversation } from '@serambi/contracts/community';
import { Chip, ChipRow } from '@serambi/ui-mobile';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../../common/resident/resident-context';
import { useApi } from '../../../common/session/session-context';
import { useConfirmRequest } from '../../community/dialogs/use-confirm-request';
import { ListToolbar } from '../../community/list-toolbar';
import { useMemberText } from '../../community/members/use-member-text';
import { buildIdParams } from '../../community/queries';
import { CONVERSATION_PATHS } from '../invalidations';
import type { Outbox } from '../outbox/use-outbox';

interface QuickRepliesProps {
  conversation: Conversation;
  outbox: Outbox;
}

export function QuickReplies({
  conversation: { id, peer, listing, lastMessage },
  outbox,
}: QuickRepliesProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { getMemberName } = useMemberText();
  const { http } = useApi();
  const { unit } = useResident();
  const confirmRequest = useConfirmRequest();
  const [hasAsked, setHasAsked] = useState(false);
  const isNewEnquiry =
    listing !== null &&
    listing.type !== 'request' &&
    !listing.author.isMe &&
    !lastMessage &&
    !hasAsked;

  function askAvailability(): void {
    setHasAsked(true);
    outbox.sendMessage({ body: t('conversation.askAvailability'), photoId: null });
  }

  function confirmUnitSharing(): void {
    const headers = createIdempotencyHeaders(randomUUID());
    confirmRequest({
      icon: 'home-outline',
      title: t('unit.title', { name: getMemberName(peer) }),
      message: t('unit.message', { address: t('common:unitAddress', unit) }),
      confirmLabel: t('unit.confirm'),
      sendRequest: () =>
        http.POST('/community/conversations/{id}/share-unit', { ...buildIdParams(id), headers }),
      stalePaths: CONVERSATION_PATHS,
    });
  }

  return (
    <ListToolbar>
      <ChipRow isScrollable accessibilityLabel={t('conversation.quickReplies')}>
        {isNewEnquiry && (
          <Chip label={t('conversation.askAvailability')} onPress={askAvailability} />
        )}
        <Chip icon="home-outline" label={t('unit.action')} onPress={confirmUnitSharing} />
      </ChipRow>
    </ListToolbar>
  );
}
