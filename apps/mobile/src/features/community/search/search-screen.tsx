import { cursorPagination } from '@serambi/api-client';
import {
  SEARCH_GROUP_SIZE,
  type SearchResultType,
  searchQuerySchema,
  searchResultTypeSchema,
} from '@serambi/contracts/community';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  PagedList,
  SearchField,
  Section,
  StackScreen,
} from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useDebouncedValue } from '../../../common/use-debounced-value';
import { SavedSearchSheet } from '../../market/saved-searches/saved-search-sheet';
import { useOpenDialog } from '../dialogs/dialog-host';
import { ListToolbar } from '../list-toolbar';
import { SearchResultRow } from './search-result-row';

const TYPE_FILTERS = ['all', ...searchResultTypeSchema.options] as const;
const searchFormSchema = searchQuerySchema.pick({ q: true });

interface SearchResultsProps {
  text: string;
  type: SearchResultType | undefined;
  onSelectType(type: SearchResultType): void;
}

function SearchResults({ text, type, onSelectType }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['community', 'market']);
  const openDialog = useOpenDialog();
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/search',
    { params: { query: { q: text, type } } },
    { ...cursorPagination, staleTime: 0 },
  );
  const listProps = getPagedListProps(query);
  const { items } = listProps;
  const canSaveSearch = query.isSuccess && !query.hasNextPage && (!type || type === 'listing');

  function renderHeading(groupType: SearchResultType): ReactElement {
    const isTruncated =
      groupType !== 'post' &&
      items.filter((item) => item.type === groupType).length >= SEARCH_GROUP_SIZE;
    return (
      <Section
        title={t(`search.types.${groupType}`)}
        action={
          isTruncated && (
            <Button
              variant="text"
              size="small"
              label={t('search.seeAll')}
              onPress={() => onSelectType(groupType)}
            />
          )
        }
      />
    );
  }

  return (
    <PagedList
      {...listProps}
      getKey={({ id }) => id}
      getItemType={(result) => result.type}
      renderItem={(result, index) => (
        <Column gap="md">
          {!type && items[index - 1]?.type !== result.type && renderHeading(result.type)}
          <SearchResultRow result={result} />
        </Column>
      )}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('search.emptyTitle', { text })}
            message={t('search.emptyMessage')}
          />
        </QueryState>
      }
      footer={
        canSaveSearch && (
          <Button
            variant="tinted"
            icon="notifications-outline"
            label={t('market:savedSearch.fromSearch')}
            onPress={() =>
              openDialog((props) => <SavedSearchSheet criteria={{ query: text }} {...props} />)
            }
          />
        )
      }
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('community');
  const [type, setType] = useState<(typeof TYPE_FILTERS)[number]>('all');
  const { control } = useSchemaForm(searchFormSchema, {
    namespace: 'community',
    mode: 'onChange',
    defaultValues: { q: '' },
  });
  const { field, fieldState } = useController({ control, name: 'q' });
  const text = searchFormSchema.shape.q.safeParse(useDebouncedValue(field.value)).data;

  return (
    <StackScreen title={t('search.title')} isScrollable={false}>
      <ListToolbar>
        <SearchField
          autoFocus
          label={t('search.label')}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
        <ChipGroup
          isScrollable
          accessibilityLabel={t('search.typeLabel')}
          options={TYPE_FILTERS.map((value) => ({ value, label: t(`search.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </ListToolbar>
      {text ? (
        <SearchResults
          key={`${type}:${text}`}
          text={text}
          type={type === 'all' ? undefined : type}
          onSelectType={setType}
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      )}
    </StackScreen>
  );
}
