import { flattenPages } from '@serambi/api-client';
import { joinDetails } from '@serambi/contracts/common';
import { PASS_LIMITS, type PassTab, passTabSchema } from '@serambi/contracts/passes';
import { screenMargin, spacing } from '@serambi/design-tokens';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  SearchField,
  SegmentedControl,
  TabScreen,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler, getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useCanGrantAccess, useResident } from '../../../common/resident/resident-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { useDebouncedValue } from '../../../common/use-debounced-value';
import { UnitStatusBanner } from '../../account/unit-status-banner';
import { usePassList, usePassOverview } from '../pass-queries';
import { usePassTime } from '../use-pass-time';
import { PassCard } from './pass-card';
import { RecentVisitors } from './recent-visitors';

export function PassesScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { unit } = useResident();
  const { timeZoneLabel } = useTimeFormatter();
  const [tab, setTab] = useState<PassTab>('active');
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedText = useDebouncedValue(searchText?.trim());
  const searchTerm = searchText && debouncedText;
  const isSearchOpen = searchText !== null;

  const overview = usePassOverview();
  const query = usePassList(searchTerm ? { q: searchTerm } : { tab });
  // A pass of a hidden tab can start or end, and so move into the visible one.
  const now = usePassTime([
    ...flattenPages(usePassList({ tab: 'active' }).data),
    ...flattenPages(usePassList({ tab: 'upcoming' }).data),
  ]);

  const counts = {
    active: overview.data?.activeCount,
    upcoming: overview.data?.upcomingCount,
    expired: 0,
  };
  const tabOptions = passTabSchema.options.map((value) => ({
    value,
    label: joinDetails(t(`list.tabs.${value}`), Boolean(counts[value]) && String(counts[value])),
  }));
  const newPassAction = {
    isDisabled: !useCanGrantAccess(),
    onPress: () => router.navigate('/passes/new'),
  };

  // Stacked at large text, the tabs would take the list's height, so they scroll with it.
  const isNarrow = useIsNarrowLayout();
  const tabControl = (
    <SegmentedControl
      accessibilityLabel={t('list.title')}
      options={tabOptions}
      value={tab}
      onChange={setTab}
    />
  );
  const hasScrollingTabs = isNarrow && !isSearchOpen;
  const header = (hasScrollingTabs || unit.accessStatus !== 'active') && (
    <Column gap="md">
      {hasScrollingTabs && tabControl}
      <UnitStatusBanner />
    </Column>
  );

  const emptyState = searchTerm ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('list.noResults.title')}
      message={t('list.noResults.message')}
    />
  ) : (
    <EmptyState
      icon="ticket-outline"
      title={t(`list.empty.${tab}.title`)}
      message={t(`list.empty.${tab}.message`)}
      action={{ label: t('list.empty.action'), ...newPassAction }}
    />
  );

  return (
    <TabScreen
      isScrollable={false}
      overline={joinDetails(t('list.overline'), timeZoneLabel)}
      title={t('list.title')}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            accessibilityLabel={t(isSearchOpen ? 'list.closeSearch' : 'list.search')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          <Button label={t('newPass')} icon="add" size="small" {...newPassAction} />
        </>
      }
    >
      <Column style={{ paddingHorizontal: screenMargin, paddingBottom: spacing.sm }}>
        {isSearchOpen ? (
          <SearchField
            autoFocus
            label={t('list.search')}
            placeholder={t('list.searchPlaceholder')}
            maxLength={PASS_LIMITS.searchLength}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : (
          !isNarrow && tabControl
        )}
      </Column>
      <PagedList
        key={searchTerm ? 'search' : tab}
        {...getPagedListProps(query)}
        onRefresh={createRefreshHandler(() => Promise.all([query.refetch(), overview.refetch()]))}
        getKey={(item) => item.id}
        renderItem={(item) => <PassCard item={item} now={now} />}
        header={header}
        empty={<QueryState query={query}>{emptyState}</QueryState>}
        footer={!isSearchOpen && <RecentVisitors />}
      />
    </TabScreen>
  );
}
