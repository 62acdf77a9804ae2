import { isPassEditable, type PassGroup } from '@serambi/contracts/passes';
import { Button, PagedList, Section, StackScreen } from '@serambi/ui-mobile';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler } from '../../../common/queries/paged-list-props';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { useApi } from '../../../common/session/session-context';
import { UnitStatusBanner } from '../../account/unit-status-banner';
import { copyGroup } from '../form/open-pass-form';
import { createIdParams } from '../pass-queries';
import { usePassSharing } from '../sharing/use-pass-sharing';
import { TicketFallbackScreen } from '../ticket/ticket-fallback-screen';
import { usePassFormatter } from '../use-pass-formatter';
import { usePassTime } from '../use-pass-time';
import { GuestRow, getGuestState } from './guest-row';
import { PartyActions } from './party-actions';
import { PartyTicket } from './party-ticket';

function LoadedPartyScreen({
  group,
  onRefresh,
}: {
  group: PassGroup;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation('passes');
  const formatter = usePassFormatter();
  const now = usePassTime(group.guests);
  const isDisabled = !useCanGrantAccess();
  const { shareText, sentDialog } = usePassSharing();
  const hasEnded = !group.guests.some((guest) => isPassEditable(guest, now));
  const nextGuest = group.guests.find((guest) => getGuestState(guest, now) === 'unsent');

  const footer = nextGuest ? (
    <Button
      label={t('party.sendTo', { name: formatter.formatName(nextGuest) })}
      icon="share-outline"
      numberOfLines={2}
      isDisabled={isDisabled}
      onPress={() => shareText(nextGuest)}
    />
  ) : (
    hasEnded && (
      <Button
        label={t('inviteAgain')}
        icon="add"
        isDisabled={isDisabled}
        onPress={() => copyGroup(group)}
      />
    )
  );

  return (
    <StackScreen isScrollable={false} title={t('kinds.group')} footer={footer}>
      <PagedList
        items={group.guests}
        gap={8}
        getKey={(guest) => guest.id}
        renderItem={(guest) => <GuestRow guest={guest} now={now} onShare={shareText} />}
        onRefresh={onRefresh}
        header={
          <>
            <UnitStatusBanner />
            <PartyTicket group={group} now={now} />
            {!hasEnded && <PartyActions group={group} />}
            <Section title={t('party.guests')} />
          </>
        }
      />
      {sentDialog}
    </StackScreen>
  );
}

export function PartyScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi().useQuery('get', '/pass-groups/{id}', createIdParams(id));
  if (!query.data) return <TicketFallbackScreen title={t('kinds.group')} query={query} />;
  return (
    <LoadedPartyScreen
      key={id}
      group={query.data}
      onRefresh={createRefreshHandler(query.refetch)}
    />
  );
}
