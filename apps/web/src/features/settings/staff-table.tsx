import type { StaffAccount } from '@serambi/contracts/auth';
import {
  ActionMenu,
  Avatar,
  Badge,
  Button,
  Card,
  DataTable,
  EmailAddress,
  Summary,
  type TableColumn,
} from '@serambi/ui-web';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { QueryView } from '../../common/data/query-view';
import { formatDateTime } from '../../common/format';
import { useDialog } from '../../common/forms/use-dialog';
import { STAFF_ROLE_LABELS } from '../auth/staff-session';
import { RemoveStaffDialog, StaffFormDialog } from './staff-dialogs';

const columns: TableColumn<StaffAccount>[] = [
  {
    header: 'Name',
    renderCell: ({ name, email, isCurrent }) => (
      <Summary
        leading={<Avatar name={name} />}
        title={isCurrent ? `${name} (you)` : name}
        detail={<EmailAddress email={email} />}
      />
    ),
  },
  {
    header: 'Role',
    renderCell: ({ role }) => (
      <Badge tone={role === 'manager' ? 'accent' : 'info'} label={STAFF_ROLE_LABELS[role]} />
    ),
  },
  {
    header: 'Last signed in',
    renderCell: ({ lastSignedInAt }) =>
      lastSignedInAt ? formatDateTime(lastSignedInAt) : 'Not yet',
  },
];

export function StaffTable(): ReactElement {
  const query = api.useQuery('get', '/manager/staff');
  const { dialog, openDialog } = useDialog();

  const renderActions = (account: StaffAccount): ReactElement => (
    <ActionMenu
      label={`Actions for ${account.name}`}
      actions={[
        { label: 'Edit', icon: Pencil, onSelect: () => openDialog(StaffFormDialog, { account }) },
        {
          label: 'Remove',
          icon: Trash2,
          isDestructive: true,
          onSelect: () => openDialog(RemoveStaffDialog, { account }),
        },
      ]}
    />
  );

  return (
    <Card
      title="Managers and guards"
      description="Give each person their own account, so that the audit log shows who did what."
      actions={
        <Button icon={Plus} onClick={() => openDialog(StaffFormDialog, { account: null })}>
          Add staff
        </Button>
      }
    >
      <div className="-mx-5 -mb-5 border-t">
        <QueryView query={query}>
          {({ items }) => (
            <DataTable
              label="Staff accounts"
              columns={columns}
              rows={items}
              renderActions={renderActions}
            />
          )}
        </QueryView>
      </div>
      {dialog}
    </Card>
  );
}
