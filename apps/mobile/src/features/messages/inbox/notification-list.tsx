import {
  type CommunityNotification,
  getCommunityPath,
  type NotificationType,
} from '@serambi/contracts/community';
import {
  Card,
  Column,
  EmptyState,
  IconCircle,
  type IconName,
  PagedList,
  Row,
  Text,
  type Tone,
  UnreadDot,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { NOTIFICATION_PATHS } from '../../community/invalidations';
import { useMemberText } from '../../community/members/use-member-text';
import { persistedContentList } from '../../community/queries';
import { useCommunityRequest } from '../../community/use-community-request';

const NOTIFICATION_ICONS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  comment: { icon: 'chatbubble-outline', tone: 'info' },
  reply: { icon: 'arrow-undo-outline', tone: 'info' },
  answer_accepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  saved_search_match: { icon: 'pricetag-outline', tone: 'accent' },
  content_approved: { icon: 'eye-outline', tone: 'success' },
  content_removed: { icon: 'eye-off-outline', tone: 'warning' },
  restriction_lifted: { icon: 'play-circle-outline', tone: 'success' },
};

function NotificationCard({
  notification,
  onPress,
}: {
  notification: CommunityNotification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation(['messages', 'community']);
  const { getMemberName } = useMemberText();
  const { formatElapsed, formatDateTime } = useTimeFormatter();
  const isNarrow = useIsNarrowLayout();
  const { type, author, targetType, excerpt, rule, restrictedUntil } = notification;
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconCircle {...NOTIFICATION_ICONS[type]} />}
        <Column flex={1} gap="xs">
          <Text variant="label">
            {t(`notifications.types.${type}`, {
              name: author ? getMemberName(author) : '',
              target: t(`notifications.targets.${targetType}`),
            })}
          </Text>
          {excerpt !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
          {rule && (
            <Text variant="secondary" color="warning">
              {t('community:moderation.rule', { rule: t(`community:rules.${rule}.title`) })}
            </Text>
          )}
          {restrictedUntil && (
            <Text variant="secondary" color="warning">
              {t('community:moderation.restrictedUntil', { time: formatDateTime(restrictedUntil) })}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            {formatElapsed(notification.createdAt)}
          </Text>
        </Column>
        {!notification.isRead && <UnreadDot accessibilityLabel={t('notifications.unread')} />}
      </Row>
    </Card>
  );
}

/** Returns a function that marks one update as read, or without `id` all of them. */
export function useMarkNotificationsRead(): (id?: string) => void {
  const { http } = useApi();
  const { runRequest } = useCommunityRequest();
  return (id) =>
    runRequest({
      sendRequest: () => http.POST('/community/notifications/read', { body: { id } }),
      stalePaths: NOTIFICATION_PATHS,
    });
}

export function NotificationList(): ReactElement {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/notifications',
    {},
    persistedContentList,
  );

  function openNotification({ id, isRead, link }: CommunityNotification): void {
    if (!isRead && isOnline) markRead(id);
    if (link) router.navigate(getCommunityPath(link));
  }

  return (
    <PagedList
      {...getPagedListProps(query)}
      getKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        </QueryState>
      }
    />
  );
}
