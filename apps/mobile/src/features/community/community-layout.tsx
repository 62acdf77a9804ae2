import type { Membership } from '@serambi/contracts/community';
import { StackScreen } from '@serambi/ui-mobile';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../common/queries/query-state';
import { DialogHost } from './dialogs/dialog-host';
import { LocalStateContext, useLoadedLocalState } from './drafts/local-state';
import { JoinScreen } from './membership/join-screen';
import { MembershipContext } from './membership/membership-context';
import { useClearMemberData } from './membership/use-clear-member-data';
import { usePostChanges } from './posts/post-queries';
import { useCommunitySummary } from './queries';

/** Covers a membership that was ended on another device. */
function MemberDataCleanup(): null {
  const clearMemberData = useClearMemberData();
  useEffect(() => clearMemberData(), [clearMemberData]);
  return null;
}

function MemberStack({ membership }: { membership: Membership }): ReactElement {
  usePostChanges();
  return (
    <MembershipContext value={membership}>
      <DialogHost>
        <Stack screenOptions={{ headerShown: false }} />
      </DialogHost>
    </MembershipContext>
  );
}

/** Shows Join in place of any Community screen until the resident is a member. */
export function CommunityLayout(): ReactElement {
  const { t } = useTranslation('community');
  const query = useCommunitySummary();
  const localState = useLoadedLocalState();

  if (!query.data || !localState) {
    return (
      <StackScreen title={t('title')}>
        <QueryState query={query}>{null}</QueryState>
      </StackScreen>
    );
  }
  const { membership, memberCount } = query.data;
  return (
    <LocalStateContext value={localState}>
      {membership ? (
        <MemberStack membership={membership} />
      ) : (
        <>
          <MemberDataCleanup />
          <JoinScreen memberCount={memberCount} />
        </>
      )}
    </LocalStateContext>
  );
}
