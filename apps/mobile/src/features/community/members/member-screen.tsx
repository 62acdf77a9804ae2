import { joinDetails } from '@serambi/contracts/common';
import type { Member, MemberCard } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import {
  Badge,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  Section,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { ListingRow } from '../../market/listing-row';
import { useSafetyActions } from '../moderation/use-safety-actions';
import { buildIdParams } from '../queries';
import { MemberAvatar } from './member-avatar';
import { useMemberText } from './use-member-text';

function MemberProfile({ member }: { member: MemberCard }): ReactElement {
  const { t } = useTranslation('community');
  const { getBlockLabel, getMemberName } = useMemberText();
  const { formatDate } = useTimeFormatter();
  return (
    <Card gap="md" style={{ alignItems: 'center', paddingVertical: spacing.xxl }}>
      <MemberAvatar member={member} size={88} />
      <Column align="center" gap="xs" style={{ maxWidth: '100%' }}>
        <Text role="heading" variant="subtitle" align="center">
          {getMemberName(member)}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {joinDetails(
            getBlockLabel(member.block),
            t('member.joined', { date: formatDate(member.joinedAt) }),
          )}
        </Text>
      </Column>
      <Badge tone="success" icon="shield-checkmark" label={t('member.verified')} />
    </Card>
  );
}

function SafetyButtons({ member }: { member: Member }): ReactElement {
  const { createReportAction, createBlockAction } = useSafetyActions();
  const actions = [
    createReportAction('member', member.id),
    createBlockAction(member, () => router.dismissTo('/community')),
  ];
  return (
    <ListGroup>
      {actions.map(({ label, icon, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone="neutral"
          hasChevron={false}
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}

export function MemberScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi().useQuery('get', '/community/members/{id}', buildIdParams(id));
  return (
    <StackScreen title={t('member.title')} onRefresh={createRefreshHandler(query.refetch)}>
      <QueryState query={query}>
        {(member) => (
          <>
            <MemberProfile member={member} />
            {member.listings.length > 0 && (
              <Section title={t('member.listings')}>
                <ListGroup>
                  {member.listings.map((listing) => (
                    <ListingRow key={listing.id} listing={listing} />
                  ))}
                </ListGroup>
              </Section>
            )}
            {member.isMe ? (
              <Button
                variant="tinted"
                icon="create-outline"
                label={t('profile.edit')}
                onPress={() => router.navigate('/community/me/profile')}
              />
            ) : (
              <SafetyButtons member={member} />
            )}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
