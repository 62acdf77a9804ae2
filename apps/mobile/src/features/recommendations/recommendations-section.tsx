import type { ProviderCategory } from '@serambi/contracts/community';
import { ChipGroup, EmptyState, FloatingButton, PagedList } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagedListProps } from '../../common/queries/paged-list-props';
import { QueryState } from '../../common/queries/query-state';
import { ListToolbar } from '../community/list-toolbar';
import { useCanPost } from '../community/membership/membership-context';
import { ProviderCard } from './provider-card';
import { useProviderCategoryOptions } from './provider-categories';
import { useProviders } from './use-providers';

export function RecommendationsSection(): ReactElement {
  const { t } = useTranslation('recommendations');
  const canPost = useCanPost();
  const categoryOptions = useProviderCategoryOptions();
  const [category, setCategory] = useState<ProviderCategory | 'all'>('all');
  const query = useProviders(category === 'all' ? undefined : category);

  return (
    <>
      <ListToolbar>
        <ChipGroup<ProviderCategory | 'all'>
          isScrollable
          accessibilityLabel={t('form.category')}
          options={[{ value: 'all', label: t('allCategories') }, ...categoryOptions]}
          value={category}
          onChange={setCategory}
        />
      </ListToolbar>
      <PagedList
        key={category}
        {...getPagedListProps(query)}
        hasFloatingButton
        getKey={({ id }) => id}
        renderItem={(provider) => <ProviderCard provider={provider} />}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="ribbon-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                onPress: () => router.navigate('/community/posts/new?type=question'),
              }}
            />
          </QueryState>
        }
      />
      {canPost && (
        <FloatingButton
          label={t('recommend')}
          onPress={() => router.navigate('/community/providers/new')}
        />
      )}
    </>
  );
}
