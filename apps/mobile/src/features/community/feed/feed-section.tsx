import type { FeedFilter, PostType } from '@serambi/contracts/community';
import { ChipGroup } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListToolbar } from '../list-toolbar';
import { NewPostButton } from './new-post-button';
import { PostList } from './post-list';

const FILTERS = ['all', 'block', 'questions', 'lost_found', 'polls'] as const;
const NEW_POST_TYPES: Partial<Record<FeedFilter, PostType>> = {
  questions: 'question',
  lost_found: 'lost',
  polls: 'poll',
};

export function FeedSection(): ReactElement {
  const { t } = useTranslation('community');
  const [filter, setFilter] = useState<FeedFilter>('all');
  return (
    <>
      <ListToolbar>
        <ChipGroup<FeedFilter>
          isScrollable
          accessibilityLabel={t('feed.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`feed.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      <PostList key={filter} filter={filter} />
      <NewPostButton type={NEW_POST_TYPES[filter]} />
    </>
  );
}
