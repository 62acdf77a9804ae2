import type { SavedSearch } from '@serambi/contracts/community';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useOpenDialog } from '../../community/dialogs/dialog-host';
import { buildIdParams } from '../../community/queries';
import { useCommunityRequest } from '../../community/use-community-request';
import { useListingText } from '../use-listing-text';
import { SavedSearchSheet } from './saved-search-sheet';

function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const { t } = useTranslation('market');
  const { http } = useApi();
  const { describeCriteria } = useListingText();
  const { runRequest, isPending } = useCommunityRequest();
  const name = savedSearch.query || t('savedSearch.anyListing');

  function deleteSearch(): void {
    runRequest({
      sendRequest: () =>
        http.DELETE('/community/saved-searches/{id}', buildIdParams(savedSearch.id)),
      stalePaths: ['/community/saved-searches'],
      successMessage: t('savedSearch.deleted'),
    });
  }

  return (
    <ListRow
      icon="notifications-outline"
      title={name}
      subtitle={describeCriteria(savedSearch) || t('savedSearch.noFilters')}
      trailing={
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={t('savedSearch.delete', { name })}
          isLoading={isPending}
          onPress={deleteSearch}
        />
      }
    />
  );
}

export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation(['market', 'community']);
  const openDialog = useOpenDialog();
  const query = useApi().useQuery('get', '/community/saved-searches');
  return (
    <StackScreen
      title={t('community:me.alerts')}
      footer={
        <Button
          icon="add"
          label={t('savedSearch.create')}
          onPress={() => openDialog((props) => <SavedSearchSheet criteria={{}} {...props} />)}
        />
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              title={t('savedSearch.emptyTitle')}
              message={t('savedSearch.explanation')}
            />
          ) : (
            <>
              <ListGroup>
                {items.map((savedSearch) => (
                  <SavedSearchRow key={savedSearch.id} savedSearch={savedSearch} />
                ))}
              </ListGroup>
              <Text variant="secondary" color="textSecondary">
                {t('savedSearch.explanation')}
              </Text>
            </>
          )
        }
      </QueryState>
    </StackScreen>
  );
}
