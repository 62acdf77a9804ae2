import { joinDetails } from '@serambi/contracts/common';
import type { ConversationSummary } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import {
  Card,
  Column,
  CountBadge,
  createStyles,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import { getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { useLocalState } from '../../community/drafts/local-state';
import { MemberAvatar } from '../../community/members/member-avatar';
import { useMemberText } from '../../community/members/use-member-text';
import { persistedContentList } from '../../community/queries';
import { useEventText } from '../use-event-text';

function ConversationCard({ conversation }: { conversation: ConversationSummary }): ReactElement {
  const { t } = useTranslation('messages');
  const { getMemberName } = useMemberText();
  const { formatElapsed } = useTimeFormatter();
  const describeEvent = useEventText();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { id, peer, subject, lastMessage, unreadCount, isMuted } = conversation;
  const { outbox } = useLocalState();
  const hasFailedMessage = useSyncExternalStore(outbox.subscribe, () =>
    outbox
      .getState()
      .some(({ conversationId, status }) => conversationId === id && status === 'failed'),
  );
  const time = formatElapsed(conversation.lastActivityAt);

  function getPreview(): string {
    if (hasFailedMessage) return t('inbox.failedPreview');
    if (!lastMessage) return t('inbox.noMessages');
    const { type, body, isMine } = lastMessage;
    if (type !== 'text') return describeEvent({ type, isMine }, peer);
    const text = body || t('message.photo');
    return isMine ? t('inbox.ownPreview', { text }) : text;
  }

  return (
    <Card
      accessibilityLabel={joinDetails(
        getMemberName(peer),
        unreadCount > 0 && t('inbox.unreadCount', { unreadCount }),
        isMuted && t('conversation.muted'),
        subject?.title,
        getPreview(),
        time,
      )}
      onPress={() => router.navigate(`/community/conversations/${id}`)}
    >
      <Row gap="lg">
        {!isNarrow && (
          <View>
            <MemberAvatar member={peer} size={52} />
            {subject?.thumbnailUrl && (
              <AuthenticatedImage
                path={subject.thumbnailUrl}
                accessibilityLabel=""
                style={styles.thumbnail}
              />
            )}
          </View>
        )}
        <Column flex={1}>
          <Row gap="sm" justify="space-between">
            <Text variant="bodyStrong" numberOfLines={1}>
              {getMemberName(peer)}
            </Text>
            <Text variant="secondary" color="textSecondary" style={styles.time}>
              {time}
            </Text>
          </Row>
          {subject && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {subject.title}
            </Text>
          )}
          <Row gap="sm">
            <Text
              variant={unreadCount > 0 ? 'bodyStrong' : 'body'}
              numberOfLines={1}
              style={styles.preview}
            >
              {getPreview()}
            </Text>
            {hasFailedMessage && <Icon name="alert-circle" size={18} color="accent" />}
            {isMuted && <Icon name="notifications-off-outline" size={16} color="textSecondary" />}
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ConversationList(): ReactElement {
  const { t } = useTranslation('messages');
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/conversations',
    {},
    persistedContentList,
  );
  return (
    <PagedList
      {...getPagedListProps(query)}
      getKey={({ id }) => id}
      renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('inbox.emptyAction'),
              onPress: () => router.dismissTo('/community?section=market'),
            }}
          />
        </QueryState>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: 32,
    height: 32,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceMuted,
  },
  time: { flexShrink: 0 },
  preview: { flex: 1, fontSize: 14 },
}));
