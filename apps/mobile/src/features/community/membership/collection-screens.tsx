import { EmptyState, SegmentedControl, StackScreen } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingGrid } from '../../market/browse/listing-grid';
import { NewListingButton } from '../../market/browse/new-listing-button';
import { NewPostButton } from '../feed/new-post-button';
import { PostList } from '../feed/post-list';
import { ListToolbar } from '../list-toolbar';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <StackScreen title={t('me.posts')} isScrollable={false}>
      <PostList filter="mine" />
      <NewPostButton />
    </StackScreen>
  );
}

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation(['community', 'market']);
  return (
    <StackScreen title={t('me.listings')} isScrollable={false}>
      <ListingGrid
        filters={{ scope: 'mine' }}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('market:empty.mineTitle')}
            message={t('market:empty.message')}
          />
        }
      />
      <NewListingButton />
    </StackScreen>
  );
}

const BOOKMARK_TYPES = ['post', 'listing'] as const;

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation(['community', 'market']);
  const [type, setType] = useState<(typeof BOOKMARK_TYPES)[number]>('post');
  return (
    <StackScreen title={t('me.saved')} isScrollable={false}>
      <ListToolbar>
        <SegmentedControl
          accessibilityLabel={t('me.saved')}
          options={BOOKMARK_TYPES.map((value) => ({ value, label: t(`search.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </ListToolbar>
      {type === 'post' ? (
        <PostList filter="bookmarked" />
      ) : (
        <ListingGrid
          filters={{ scope: 'bookmarked' }}
          empty={
            <EmptyState
              icon="bookmark-outline"
              title={t('market:empty.bookmarkedTitle')}
              message={t('market:empty.bookmarkedMessage')}
            />
          }
        />
      )}
    </StackScreen>
  );
}
