import type { Notice } from '@serambi/contracts/notices';
import {
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
  Text,
  UnreadDot,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../common/time/use-time-formatter';

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation('notices');
  const { formatElapsed } = useTimeFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card gap="md" onPress={() => router.navigate(`/notices/${notice.id}`)}>
      <Row gap="md">
        {!isNarrow && (
          <IconCircle icon="megaphone-outline" tone={notice.isRead ? 'neutral' : 'accent'} />
        )}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {notice.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatElapsed(notice.postedAt)}
          </Text>
        </Column>
        {!notice.isRead && <UnreadDot accessibilityLabel={t('unread')} />}
      </Row>
      <Text color="textSecondary" numberOfLines={2}>
        {notice.summary}
      </Text>
      {notice.attachments.length > 0 && (
        <Row gap="xs">
          <Icon name="attach" size={18} color="accent" />
          <Text variant="label" color="accent">
            {t('attachmentCount', { count: notice.attachments.length })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
