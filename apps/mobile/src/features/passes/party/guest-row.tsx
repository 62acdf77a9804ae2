import { joinDetails } from '@serambi/contracts/common';
import { hasPassEnded, type Pass } from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import { Avatar, Card, Column, IconButton, IconCircle, ListRow, Row } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { usePassFormatter } from '../use-pass-formatter';

type GuestState = 'revoked' | 'arrived' | 'absent' | 'sent' | 'unsent';

export function getGuestState(guest: Pass, now: Date): GuestState {
  if (guest.revokedAt) return 'revoked';
  if (guest.usedEntries > 0) return 'arrived';
  if (hasPassEnded(guest, now)) return 'absent';
  return guest.sharedAt ? 'sent' : 'unsent';
}

const STATE_ICONS: Partial<Record<GuestState, ReactElement>> = {
  arrived: <IconCircle icon="checkmark" tone="success" isSolid />,
  revoked: <IconCircle icon="ban-outline" tone="neutral" />,
};

interface GuestRowProps {
  guest: Pass;
  now: Date;
  onShare(guest: Pass): void;
}

export function GuestRow({ guest, now, onShare }: GuestRowProps): ReactElement {
  const { t } = useTranslation('passes');
  const canGrantAccess = useCanGrantAccess();
  const name = usePassFormatter().formatName(guest);
  const state = getGuestState(guest, now);
  return (
    <Card style={{ paddingVertical: 0, paddingHorizontal: spacing.md }}>
      <Row gap="sm">
        <Column flex={1}>
          <ListRow
            leading={STATE_ICONS[state] ?? <Avatar name={name} />}
            title={name}
            subtitle={joinDetails(t(`party.guestStates.${state}`), guest.plate)}
            numberOfLines={2}
            hasChevron={false}
            onPress={() => router.navigate(`/passes/${guest.id}`)}
          />
        </Column>
        {(state === 'sent' || state === 'unsent') && (
          <IconButton
            icon="share-outline"
            variant={state === 'unsent' ? 'tinted' : 'plain'}
            color={state === 'unsent' ? 'accent' : 'textSecondary'}
            accessibilityLabel={t('party.shareWith', { name })}
            isDisabled={!canGrantAccess}
            onPress={() => onShare(guest)}
          />
        )}
      </Row>
    </Card>
  );
}
