import type { ActivityItem } from '@serambi/contracts/activity';
import { joinDetails } from '@serambi/contracts/common';
import { getFileUrl } from '@serambi/contracts/files';
import { radii, spacing } from '@serambi/design-tokens';
import {
  Button,
  Column,
  createStyles,
  IconCircle,
  ListGroup,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedImage } from '../../common/images/authenticated-image';
import { QueryState } from '../../common/queries/query-state';
import { useIsFeatureEnabled, useResident } from '../../common/resident/resident-context';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { describeActivity } from './describe-activity';
import { useActivityItem } from './queries';

type DetailField = [label: string, value: string | null | undefined];

function listDetailFields(item: ActivityItem, t: TFunction<'activity'>): DetailField[] {
  if (item.type === 'guard_log') {
    return [
      [t('fields.where'), t('guardhouse')],
      [t('fields.note'), item.note],
    ];
  }
  if (item.type === 'call') {
    return [
      [t('fields.where'), item.panelName],
      [t('fields.answeredBy'), item.resident?.name],
    ];
  }
  return [
    [t('fields.where'), item.door?.name ?? t('guardhouse')],
    [t('fields.who'), item.type === 'door' ? item.resident?.name : item.pass?.visitorName],
    [t('fields.how'), t(`methods.${item.method}`)],
    [t('fields.problem'), item.reason && t(`reasons.${item.reason}`)],
  ];
}

function ActivityDetail({ item }: { item: ActivityItem }): ReactElement {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const { formatDateTime, timeZoneLabel } = useTimeFormatter();
  const { icon, tone, sentence } = describeActivity(item, t, useResident().id);
  const fields: DetailField[] = [
    [t('fields.when'), joinDetails(formatDateTime(item.at), timeZoneLabel)],
    ...listDetailFields(item, t).filter(([, value]) => value),
  ];

  return (
    <>
      <Column align="center" gap="md" style={styles.summary}>
        {item.type === 'call' && item.snapshotId ? (
          <AuthenticatedImage
            path={getFileUrl(item.snapshotId)}
            accessibilityLabel={t('snapshot')}
            contentFit="contain"
            style={styles.snapshot}
          />
        ) : (
          <IconCircle icon={icon} tone={tone} size={72} />
        )}
        <Text role="heading" variant="subtitle" align="center">
          {sentence}
        </Text>
      </Column>
      <ListGroup>
        {fields.map(([label, value]) => (
          <Column key={label} accessible style={styles.field}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text selectable variant="bodyStrong">
              {value}
            </Text>
          </Column>
        ))}
      </ListGroup>
    </>
  );
}

export function ActivityDetailScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const query = useActivityItem(useLocalSearchParams<{ id: string }>().id);
  const arePassesEnabled = useIsFeatureEnabled('passes');
  const pass = arePassesEnabled && query.data?.type === 'pass' ? query.data.pass : null;

  return (
    <StackScreen
      title={t(`titles.${query.data?.type ?? 'unknown'}`)}
      footer={
        pass && (
          <Button
            icon="ticket-outline"
            label={t('viewPass')}
            onPress={() => router.navigate(`/passes/${pass.id}`)}
          />
        )
      }
    >
      <QueryState query={query}>{(item) => <ActivityDetail item={item} />}</QueryState>
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { paddingVertical: spacing.md },
  snapshot: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  field: { paddingVertical: spacing.md },
}));
