import type { RestrictedMember } from '@serambi/contracts/community';
import { Button, type TableColumn } from '@serambi/ui-web';
import { UserCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { formatDateTime } from '../../common/format';
import { ActionDialog } from '../../common/forms/action-dialog';
import { useDialog } from '../../common/forms/use-dialog';
import { MemberSummary } from './member-summary';
import { RULE_LABELS } from './moderation-labels';

const columns: TableColumn<RestrictedMember>[] = [
  { header: 'Member', renderCell: (member) => <MemberSummary member={member} /> },
  { header: 'Rule', renderCell: ({ rule }) => RULE_LABELS[rule] },
  { header: 'Can post again', renderCell: ({ endsAt }) => formatDateTime(endsAt) },
];

export function RestrictedMemberTable(): ReactElement {
  const query = api.useInfiniteQuery(
    'get',
    '/manager/moderation/restricted-members',
    {},
    tableQueryOptions,
  );
  const { dialog, openDialog } = useDialog();

  function confirmLift({ id, displayName }: RestrictedMember): void {
    openDialog(ActionDialog, {
      title: `End the pause for ${displayName}?`,
      description: 'They can post and send messages straight away. What you removed stays removed.',
      confirmLabel: 'End pause',
      successMessage: `${displayName} can post again`,
      sendRequest: () =>
        api.http.DELETE('/manager/moderation/restricted-members/{id}', {
          params: { path: { id } },
        }),
    });
  }

  return (
    <>
      <PagedTable
        label="Paused members"
        query={query}
        columns={columns}
        renderActions={(member) => (
          <Button
            variant="outline"
            size="small"
            aria-label={`End pause for ${member.displayName}`}
            onClick={() => confirmLift(member)}
          >
            End pause
          </Button>
        )}
        emptyState={{
          icon: UserCheck,
          tone: 'success',
          title: 'Everyone can post',
          message: 'When you pause someone’s posting, they are listed here until the pause ends.',
        }}
      />
      {dialog}
    </>
  );
}
