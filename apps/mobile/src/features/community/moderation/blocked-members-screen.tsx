import { cursorPagination } from '@serambi/api-client';
import type { Member } from '@serambi/contracts/community';
import { Button, EmptyState, ListGroup, ListRow, PagedList, StackScreen } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { MemberAvatar } from '../members/member-avatar';
import { useMemberText } from '../members/use-member-text';
import { useCommunityRequest } from '../use-community-request';

function BlockedMemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const { getMemberName, getBlockLabel } = useMemberText();
  const { runRequest, isPending } = useCommunityRequest();
  const name = getMemberName(member);

  function unblockMember(): void {
    runRequest({
      sendRequest: () =>
        http.DELETE('/community/blocked-members/{memberId}', {
          params: { path: { memberId: member.id } },
        }),
      successMessage: t('blocking.unblocked', { name }),
    });
  }

  return (
    <ListGroup>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={name}
        subtitle={getBlockLabel(member.block)}
        isTrailingWide
        trailing={
          <Button
            variant="tinted"
            size="small"
            label={t('blocking.unblock')}
            accessibilityLabel={t('blocking.unblockMember', { name })}
            isLoading={isPending}
            onPress={unblockMember}
          />
        }
      />
    </ListGroup>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('community');
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/blocked-members',
    {},
    cursorPagination,
  );
  return (
    <StackScreen title={t('me.blocked')} isScrollable={false}>
      <PagedList
        {...getPagedListProps(query)}
        getKey={({ id }) => id}
        renderItem={(member) => <BlockedMemberRow key={member.id} member={member} />}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="ban-outline"
              tone="neutral"
              title={t('blocking.emptyTitle')}
              message={t('blocking.emptyMessage')}
            />
          </QueryState>
        }
      />
    </StackScreen>
  );
}
