import type { Conversation } from '@serambi/contracts/community';
import { IconButton } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { useOpenMenu } from '../../community/dialogs/dialog-host';
import { useSafetyActions } from '../../community/moderation/use-safety-actions';
import { buildIdParams } from '../../community/queries';
import { useCommunityRequest } from '../../community/use-community-request';
import { CONVERSATION_PATHS } from '../invalidations';

export function ConversationMenuButton({
  conversation: { id, peer, isMuted },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('messages');
  const { http } = useApi();
  const { runRequest } = useCommunityRequest();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const openMenu = useOpenMenu();
  const isNeighbor = !peer.isFormerResident;

  function toggleMute(): void {
    runRequest({
      sendRequest: () =>
        http.PATCH('/community/conversations/{id}', {
          ...buildIdParams(id),
          body: { isMuted: !isMuted },
        }),
      stalePaths: CONVERSATION_PATHS,
    });
  }

  function openOptions(): void {
    openMenu(t('conversation.options'), [
      isNeighbor && {
        icon: 'person-outline',
        label: t('conversation.viewProfile'),
        onPress: () => router.navigate(`/community/members/${peer.id}`),
      },
      {
        icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
        label: t(isMuted ? 'conversation.unmute' : 'conversation.mute'),
        onPress: toggleMute,
      },
      isNeighbor && createReportAction('member', peer.id),
      isNeighbor && createBlockAction(peer, () => router.dismissTo('/community')),
    ]);
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('conversation.options')}
      onPress={openOptions}
    />
  );
}
