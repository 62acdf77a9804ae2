import type { FeedFilter, Post } from '@serambi/contracts/community';
import { radii, spacing } from '@serambi/design-tokens';
import {
  Button,
  Column,
  createStyles,
  EmptyState,
  FadeIn,
  type IconName,
  PagedList,
} from '@serambi/ui-mobile';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler, getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { PostCard } from '../posts/post-card';
import { useFeed } from './use-feed';

const EMPTY_ICONS: Record<FeedFilter, IconName> = {
  all: 'chatbubbles-outline',
  block: 'business-outline',
  questions: 'help-circle-outline',
  lost_found: 'key-outline',
  polls: 'stats-chart-outline',
  mine: 'chatbubbles-outline',
  bookmarked: 'bookmark-outline',
};

const MemoizedPostCard = memo(PostCard);

/** Give it `key={filter}` when the filter can change. */
export function PostList({ filter }: { filter: FeedFilter }): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Post>>(null);
  const { query, posts, hasNewPosts, showNewPosts } = useFeed(filter);

  function scrollToNewPosts(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void showNewPosts();
  }

  return (
    <Column flex={1}>
      <PagedList
        {...getPagedListProps(query)}
        hasFloatingButton
        ref={listRef}
        testID="post-list"
        items={posts}
        getKey={({ id }) => id}
        getItemType={({ poll }) => (poll ? 'poll' : 'text')}
        renderItem={(post) => <MemoizedPostCard post={post} />}
        onRefresh={createRefreshHandler(showNewPosts)}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon={EMPTY_ICONS[filter]}
              title={t(`feed.empty.${filter}.title`)}
              message={t(`feed.empty.${filter}.message`)}
            />
          </QueryState>
        }
      />
      {hasNewPosts && isOnline && (
        <FadeIn aria-live="polite" style={styles.newPosts}>
          <Button
            size="small"
            icon="arrow-up"
            label={t('feed.newPosts')}
            onPress={scrollToNewPosts}
            style={styles.newPostsButton}
          />
        </FadeIn>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  newPosts: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  newPostsButton: { borderRadius: radii.full, boxShadow: shadows.floating },
}));
