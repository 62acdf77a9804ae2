import { type ListingType, listingTypeSchema } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Button, ChipGroup, EmptyState, Row } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenDialog } from '../../community/dialogs/dialog-host';
import { ListToolbar } from '../../community/list-toolbar';
import { SavedSearchSheet } from '../saved-searches/saved-search-sheet';
import { useListingText } from '../use-listing-text';
import { FilterSheet, type MarketFilters } from './filter-sheet';
import { ListingGrid } from './listing-grid';
import { NewListingButton } from './new-listing-button';

const TYPE_FILTERS = ['all', ...listingTypeSchema.options] as const;

export function MarketSection(): ReactElement {
  const { t } = useTranslation('market');
  const { describeCriteria } = useListingText();
  const openDialog = useOpenDialog();
  const [type, setType] = useState<ListingType>();
  const [filters, setFilters] = useState<MarketFilters>({});
  const filterText = describeCriteria(filters);
  const isFiltered = type !== undefined || filterText !== '';

  const openFilters = (): void =>
    openDialog((props) => <FilterSheet filters={filters} onChange={setFilters} {...props} />);
  const openSavedSearch = (): void =>
    openDialog((props) => <SavedSearchSheet criteria={{ type, ...filters }} {...props} />);

  return (
    <>
      <ListToolbar>
        <ChipGroup
          isScrollable
          accessibilityLabel={t('form.type')}
          options={TYPE_FILTERS.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type ?? 'all'}
          onChange={(value) => setType(value === 'all' ? undefined : value)}
        />
      </ListToolbar>
      <ListingGrid
        filters={{ type, ...filters }}
        header={
          <Row wrap justify="space-between" style={styles.tools}>
            <Button
              variant="text"
              size="small"
              icon={filterText ? 'options' : 'options-outline'}
              label={filterText || t('filters.title')}
              numberOfLines={2}
              onPress={openFilters}
              style={styles.filterButton}
            />
            <Button
              variant="text"
              size="small"
              icon="notifications-outline"
              label={t('savedSearch.action')}
              onPress={openSavedSearch}
            />
          </Row>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={t('empty.filteredTitle')}
              message={t('empty.filteredMessage')}
            />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      />
      <NewListingButton type={type} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: -spacing.sm, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  filterButton: { flexShrink: 1 },
});
