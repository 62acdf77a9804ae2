import { joinDetails } from '@serambi/contracts/common';
import { getFileUrl } from '@serambi/contracts/files';
import { radii, spacing } from '@serambi/design-tokens';
import { createStyles, Divider, ListRow, Text } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthenticatedImage } from '../../common/images/authenticated-image';
import { useResident } from '../../common/resident/resident-context';
import { useNow } from '../../common/time/use-now';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { describeActivity } from './describe-activity';
import type { DayEntry } from './group-by-day';
import type { MergedActivityItem } from './merge-visits';

function DayHeading({ at }: { at: string }): ReactElement {
  const styles = useStyles();
  const { formatDay } = useTimeFormatter();
  // "Today" becomes "Yesterday" at midnight.
  useNow();
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {formatDay(at)}
    </Text>
  );
}

/** One row of its day's card. */
export function ActivityRow({
  item,
  isFirstOfDay,
  isLastOfDay,
}: DayEntry<MergedActivityItem>): ReactElement {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const { formatTime } = useTimeFormatter();
  const { icon, tone, sentence, detail } = describeActivity(item, t, useResident().id);
  const doors = item.laterDoorNames?.join(t('listSeparator', { ns: 'passes' }));
  const thumbnail = item.type === 'call' && item.snapshotId && (
    <AuthenticatedImage
      path={getFileUrl(item.snapshotId, 'thumbnail')}
      accessibilityLabel={t('snapshot')}
      style={styles.thumbnail}
    />
  );

  return (
    <>
      {isFirstOfDay && <DayHeading at={item.at} />}
      <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
        <ListRow
          icon={icon}
          tone={tone}
          title={sentence}
          subtitle={joinDetails(
            formatTime(item.at),
            doors ? t('pass.laterDoors', { doors }) : detail,
          )}
          numberOfLines={3}
          isTrailingWide
          trailing={thumbnail}
          hasChevron={!thumbnail}
          onPress={() => router.navigate(`/activity/${item.id}`)}
        />
        {!isLastOfDay && <Divider />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
