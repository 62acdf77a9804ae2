import { CountBadge, ListRow } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunitySummary } from './queries';

export function CommunityRow(): ReactElement {
  const { t } = useTranslation('community');
  const summary = useCommunitySummary().data;
  const unreadCount = summary?.unreadCount ?? 0;
  const isInvited = summary && !summary.membership && summary.memberCount > 0;
  return (
    <ListRow
      icon="people-outline"
      title={t('title')}
      subtitle={isInvited ? t('join.invitation', { count: summary.memberCount }) : t('tagline')}
      accessibilityLabel={unreadCount > 0 ? t('titleUnread', { unreadCount }) : undefined}
      trailing={<CountBadge count={unreadCount} />}
      onPress={() => router.navigate('/community')}
    />
  );
}
