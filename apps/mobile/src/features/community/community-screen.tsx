import { IconButton, SegmentedControl, StackScreen } from '@serambi/ui-mobile';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MarketSection } from '../market/browse/market-section';
import { RecommendationsSection } from '../recommendations/recommendations-section';
import { FeedSection } from './feed/feed-section';
import { ListToolbar } from './list-toolbar';
import { RestrictionBanner } from './moderation/restriction-banner';
import { useCommunitySummary } from './queries';

const sectionSchema = z.enum(['feed', 'market', 'recommendations']);

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation('community');
  const section = sectionSchema.catch('feed').parse(useLocalSearchParams().section);
  const unreadCount = useCommunitySummary().data?.unreadCount ?? 0;

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="search-outline"
            accessibilityLabel={t('search.title')}
            onPress={() => router.navigate('/community/search')}
          />
          <IconButton
            icon="chatbubble-ellipses-outline"
            badgeCount={unreadCount}
            accessibilityLabel={unreadCount > 0 ? t('inboxUnread', { unreadCount }) : t('inbox')}
            onPress={() => router.navigate('/community/inbox')}
          />
          <IconButton
            icon="person-circle-outline"
            accessibilityLabel={t('me.title')}
            onPress={() => router.navigate('/community/me')}
          />
        </>
      }
    >
      <ListToolbar>
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={sectionSchema.options.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
        <RestrictionBanner />
      </ListToolbar>
      {section === 'feed' && <FeedSection />}
      {section === 'market' && <MarketSection />}
      {section === 'recommendations' && <RecommendationsSection />}
    </StackScreen>
  );
}
