import type { Conversation, Message } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Badge, IconCircle, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { LinkedText, useConfirmLink } from '../../community/content/linked-text';
import { splitLinks } from '../../community/content/split-links';
import { useDeleteAction } from '../../community/content/use-content-menu';
import { useOpenMenu } from '../../community/dialogs/dialog-host';
import { ModerationBanner } from '../../community/moderation/moderation-banner';
import { useSafetyActions } from '../../community/moderation/use-safety-actions';
import { PhotoGrid } from '../../community/photos/photo-grid';
import { buildIdParams } from '../../community/queries';
import { useEventText } from '../use-event-text';
import { Bubble, BubbleCaption } from './bubble';
import { useCopyAction } from './use-copy-action';

function MessageBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('messages');
  const { http } = useApi();
  const { formatTime } = useTimeFormatter();
  const { createReportAction } = useSafetyActions();
  const createCopyAction = useCopyAction();
  const createDeleteAction = useDeleteAction();
  const confirmLink = useConfirmLink();
  const openMenu = useOpenMenu();
  const { id, type, body, photo, isMine } = message;

  function openOptions(): void {
    // A screen reader treats the bubble as one element, so its first link is in the menu too.
    const link = splitLinks(body).find((segment) => segment.link)?.link;
    openMenu(t('message.options'), [
      link !== undefined && {
        icon: 'open-outline',
        label: link.host,
        onPress: () => confirmLink(link),
      },
      createCopyAction(body),
      isMine
        ? createDeleteAction('message', () =>
            http.DELETE('/community/messages/{id}', buildIdParams(id)),
          )
        : createReportAction('message', id),
    ]);
  }

  return (
    <Bubble isMine={isMine} onOpenOptions={openOptions}>
      {photo && (
        <View style={styles.photo}>
          <PhotoGrid photos={[photo]} />
        </View>
      )}
      {type === 'unit' ? (
        <Row gap="md">
          <IconCircle icon="home-outline" tone="success" />
          <View style={styles.unit}>
            <Text variant="heading">{body}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('unit.verified')}
            </Text>
          </View>
        </Row>
      ) : (
        <LinkedText text={body} isSelectable={false} />
      )}
      <BubbleCaption
        text={formatTime(message.createdAt)}
        icon={isMine && !message.moderation ? 'checkmark' : undefined}
      />
    </Bubble>
  );
}

/** A message that the server has: a bubble, or the record of a seller's action. */
export function MessageRow({
  message,
  conversation,
}: {
  message: Message;
  conversation: Conversation;
}): ReactElement {
  const describeEvent = useEventText();
  const { type, isMine } = message;
  if (type !== 'text' && type !== 'unit') {
    return (
      <Row justify="center" style={styles.event}>
        <Badge
          tone={type === 'released' ? 'neutral' : 'success'}
          label={describeEvent({ type, isMine }, conversation.peer)}
        />
      </Row>
    );
  }
  return (
    <>
      <MessageBubble message={message} />
      <ModerationBanner notice={message.moderation} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, maxWidth: '100%', marginVertical: spacing.xs },
  unit: { flexShrink: 1 },
  event: { paddingVertical: spacing.xs },
});
