import { ListGroup, ListRow, UnreadDot } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { useNotices } from './queries';

export function LatestNoticeCard(): ReactElement | null {
  const { t } = useTranslation('notices');
  const { formatElapsed } = useTimeFormatter();
  const notice = useNotices().data?.pages[0]?.items[0];
  if (!notice) return null;
  return (
    <ListGroup>
      <ListRow
        icon="megaphone-outline"
        title={notice.title}
        subtitle={t('latest', { time: formatElapsed(notice.postedAt) })}
        numberOfLines={2}
        trailing={!notice.isRead && <UnreadDot accessibilityLabel={t('unread')} />}
        hasChevron={notice.isRead}
        onPress={() => router.navigate(`/notices/${notice.id}`)}
      />
    </ListGroup>
  );
}
