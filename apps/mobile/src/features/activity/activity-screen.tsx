import type { ActivityType } from '@serambi/contracts/activity';
import { joinDetails } from '@serambi/contracts/common';
import type { Feature } from '@serambi/contracts/estates';
import { screenMargin, spacing } from '@serambi/design-tokens';
import {
  ChipGroup,
  Column,
  EmptyState,
  type IconName,
  PagedList,
  TabScreen,
} from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPagedListProps } from '../../common/queries/paged-list-props';
import { QueryState } from '../../common/queries/query-state';
import { useResident } from '../../common/resident/resident-context';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { ActivityRow } from './activity-row';
import { groupByDay } from './group-by-day';
import { mergeVisits } from './merge-visits';
import { useActivityList } from './queries';

interface ActivityFilter {
  value: ActivityType | 'all';
  icon: IconName;
  feature?: Feature;
}

const DEFAULT_FILTER: ActivityFilter = { value: 'all', icon: 'time-outline' };
const FILTERS: ActivityFilter[] = [
  DEFAULT_FILTER,
  { value: 'door', icon: 'key-outline', feature: 'access' },
  { value: 'call', icon: 'videocam-outline', feature: 'intercom' },
  { value: 'pass', icon: 'ticket-outline', feature: 'passes' },
  { value: 'guard_log', icon: 'cube-outline' },
];

function ActivityList({ value, icon }: ActivityFilter): ReactElement {
  const { t } = useTranslation('activity');
  const query = useActivityList(value === 'all' ? undefined : value);
  const { items, ...listProps } = getPagedListProps(query);
  return (
    <PagedList
      {...listProps}
      gap={0}
      items={groupByDay(mergeVisits(items))}
      getKey={({ item }) => item.id}
      getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'heading' : 'row')}
      renderItem={(entry) => <ActivityRow {...entry} />}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={icon}
            title={t(`empty.${value}.title`)}
            message={t(`empty.${value}.message`)}
          />
        </QueryState>
      }
    />
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const { unit, estate } = useResident();
  const { timeZoneLabel } = useTimeFormatter();
  const [selectedValue, setSelectedValue] = useState(DEFAULT_FILTER.value);
  const filters = FILTERS.filter(
    ({ feature }) => !feature || estate.enabledFeatures.includes(feature),
  );
  const filter = filters.find(({ value }) => value === selectedValue) ?? DEFAULT_FILTER;

  return (
    <TabScreen
      overline={joinDetails(t('common:unitAddress', unit), timeZoneLabel)}
      title={t('common:tabs.activity')}
      isScrollable={false}
    >
      <Column style={styles.filters}>
        <ChipGroup
          isScrollable
          accessibilityLabel={t('filterLabel')}
          options={filters.map(({ value }) => ({ value, label: t(`filters.${value}`) }))}
          value={filter.value}
          onChange={setSelectedValue}
        />
      </Column>
      <ActivityList key={filter.value} {...filter} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
});
