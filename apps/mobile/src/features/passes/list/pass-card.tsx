import { joinDetails } from '@serambi/contracts/common';
import {
  hasPassEnded,
  type PassKind,
  type PassListItem,
  resolveOccurrence,
} from '@serambi/contracts/passes';
import {
  Card,
  Column,
  IconCircle,
  type IconName,
  Row,
  Text,
  type Tone,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayStatus, PassStatusBadge } from '../pass-status-badge';
import { UsageMeter } from '../usage-meter';
import { usePassFormatter } from '../use-pass-formatter';

const KIND_ICONS: Record<PassKind, { icon: IconName; tone: Tone }> = {
  guest: { icon: 'person-outline', tone: 'accent' },
  delivery: { icon: 'bicycle-outline', tone: 'warning' },
  group: { icon: 'people-outline', tone: 'info' },
  recurring: { icon: 'repeat-outline', tone: 'success' },
};

interface PassCardProps {
  item: PassListItem;
  now: Date;
}

function PassUsage({ item, now }: PassCardProps): ReactElement | null {
  const { t } = useTranslation('passes');
  const { usedEntries, maxEntries, arrivedCount, guestCount, startsAt } = resolveOccurrence(
    item,
    now,
  );
  if (guestCount !== null && arrivedCount !== null) {
    const label = t('party.arrived', { arrivedCount, guestCount });
    return <UsageMeter value={arrivedCount} max={guestCount} label={label} />;
  }
  if (hasPassEnded(item, now) || now.getTime() < Date.parse(startsAt)) return null;
  const label = t('list.used', { usedEntries, maxEntries });
  return <UsageMeter value={usedEntries} max={maxEntries} label={label} />;
}

export function PassCard({ item, now }: PassCardProps): ReactElement {
  const formatter = usePassFormatter();
  const isNarrow = useIsNarrowLayout();
  const path = item.kind === 'group' ? `/passes/groups/${item.id}` : `/passes/${item.id}`;
  return (
    <Card gap="md" onPress={() => router.navigate(path)}>
      <Row gap="md">
        {!isNarrow && <IconCircle {...KIND_ICONS[item.kind]} />}
        <Column flex={1} style={{ gap: 2 }}>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong" numberOfLines={2}>
              {formatter.formatName(item)}
            </Text>
            <PassStatusBadge status={getDisplayStatus(item, now)} />
          </Row>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(formatter.formatSummary(item, now), item.plate)}
          </Text>
        </Column>
      </Row>
      <PassUsage item={item} now={now} />
    </Card>
  );
}
