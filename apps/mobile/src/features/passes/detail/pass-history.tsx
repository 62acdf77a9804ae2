import { cursorPagination, flattenPages } from '@serambi/api-client';
import { joinDetails } from '@serambi/contracts/common';
import {
  Button,
  type IconName,
  ListGroup,
  ListRow,
  Section,
  SkeletonList,
  type Tone,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { createIdParams } from '../pass-queries';
import { buildHistoryEntries, type HistoryEntry, type HistoryOutcome } from './history-entries';

const REFUSAL_ICON = { icon: 'close', tone: 'accent' } as const;
const OUTCOME_ICONS: Partial<Record<HistoryOutcome, { icon: IconName; tone: Tone }>> = {
  arrived: { icon: 'checkmark', tone: 'success' },
  not_started: { icon: 'time-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'warning' },
  pass_paused: { icon: 'pause-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  ack_timeout: { icon: 'help', tone: 'warning' },
};

function HistoryRow({ entry: { outcome, at, doorNames } }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation('passes');
  const time = useTimeFormatter();
  const doors = doorNames.map((name) => name ?? t('history.guard')).join(t('listSeparator'));
  const isRefusal = outcome !== 'arrived' && outcome !== 'ack_timeout';
  return (
    <ListRow
      {...(OUTCOME_ICONS[outcome] ?? REFUSAL_ICON)}
      title={t(`history.outcomes.${outcome}`, { time: time.formatTime(at) })}
      subtitle={joinDetails(time.formatDay(at), doors, isRefusal && t('history.notAdmitted'))}
    />
  );
}

export function PassHistory({
  passId,
  hasEnded,
}: {
  passId: string;
  hasEnded: boolean;
}): ReactElement {
  const { t } = useTranslation('passes');
  const query = useApi().useInfiniteQuery(
    'get',
    '/passes/{id}/history',
    createIdParams(passId),
    cursorPagination,
  );
  const entries = buildHistoryEntries(flattenPages(query.data));
  return (
    <Section title={t('history.title')}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
        <ListGroup>
          {entries.length === 0 && (
            <ListRow
              icon="footsteps-outline"
              tone="neutral"
              title={t(hasEnded ? 'history.neverUsed' : 'history.notUsedYet')}
              subtitle={hasEnded ? undefined : t('history.emptyHint')}
            />
          )}
          {entries.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('history.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
