'use client';

import type { ManagedResident } from '@serambi/contracts/residents';
import {
  ActionMenu,
  type EmptyStateProps,
  PageHeader,
  SearchField,
  type TableColumn,
  Tabs,
} from '@serambi/ui-web';
import { LogOut, Pencil, Users, UserX } from 'lucide-react';
import type { ReactElement } from 'react';
import { PagedTable } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { formatDate } from '../../common/format';
import { useDialog } from '../../common/forms/use-dialog';
import { useTabParameter } from '../../common/use-tab-parameter';
import { DeletionRequestTable } from './deletion-request-table';
import { HouseholdList, ResidentSummary, unitColumn } from './resident-cells';
import { CorrectionDialog, MoveOutDialog } from './resident-dialogs';
import { useResidents } from './use-residents';

const STATUSES = ['approved', 'rejected', 'removed'] as const;

interface StatusView {
  label: string;
  columns: TableColumn<ManagedResident>[];
  emptyState: EmptyStateProps;
}

function createDateColumn(
  header: string,
  field: 'unitJoinedAt' | 'endedAt',
): TableColumn<ManagedResident> {
  return {
    header,
    className: 'whitespace-nowrap',
    renderCell: (resident) => resident[field] && formatDate(resident[field]),
  };
}

const nameColumn: TableColumn<ManagedResident> = {
  header: 'Resident',
  renderCell: (resident) => <ResidentSummary resident={resident} />,
};

const statusViews: Record<(typeof STATUSES)[number], StatusView> = {
  approved: {
    label: 'Living here',
    columns: [
      {
        header: 'Lives with',
        renderCell: ({ household }) =>
          household.length > 0 && <HouseholdList members={household} />,
      },
      createDateColumn('Approved', 'unitJoinedAt'),
    ],
    emptyState: {
      icon: Users,
      title: 'No residents yet',
      message: 'Put up the registration poster, then approve people as they register.',
    },
  },
  rejected: {
    label: 'Rejected',
    columns: [
      { header: 'Reason', renderCell: (resident) => resident.rejectReason },
      createDateColumn('Rejected', 'endedAt'),
    ],
    emptyState: {
      icon: UserX,
      title: 'No rejected applications',
      message: 'Applications that you reject are listed here with their reasons.',
    },
  },
  removed: {
    label: 'Moved out',
    columns: [createDateColumn('Moved out', 'endedAt')],
    emptyState: {
      icon: LogOut,
      title: 'Nobody has moved out',
      message: 'When someone leaves, choose Move out on their row to end their access.',
    },
  },
};

export function ResidentsPage(): ReactElement {
  const tabProps = useTabParameter([...STATUSES, 'deletions']);
  const status = tabProps.value === 'deletions' ? 'approved' : tabProps.value;
  const { q, searchProps } = useUrlSearch();
  const query = useResidents({ status, q });
  const { dialog, openDialog } = useDialog();
  const { label, columns, emptyState } = statusViews[status];
  const statusTabs = STATUSES.map((value) => ({
    value,
    label: statusViews[value].label,
    count: query.data?.pages[0]?.counts[value],
  }));

  const renderActions = (resident: ManagedResident): ReactElement => (
    <ActionMenu
      label={`Actions for ${resident.name}`}
      actions={[
        {
          label: 'Correct details',
          icon: Pencil,
          onSelect: () => openDialog(CorrectionDialog, { resident }),
        },
        {
          label: 'Move out',
          icon: LogOut,
          isDestructive: true,
          onSelect: () => openDialog(MoveOutDialog, { resident }),
        },
      ]}
    />
  );

  return (
    <>
      <PageHeader
        overline="People"
        title="Residents"
        description="Everyone who has registered, apart from those still waiting for approval."
      />
      <Tabs
        label="Residents"
        tabs={[...statusTabs, { value: 'deletions', label: 'Deletion requests' }]}
        {...tabProps}
      >
        {tabProps.value === 'deletions' ? (
          <DeletionRequestTable />
        ) : (
          <PagedTable
            label={label}
            query={query}
            totalRowCount={query.data?.pages[0]?.counts[status]}
            columns={[nameColumn, unitColumn, ...columns]}
            renderActions={status === 'approved' ? renderActions : undefined}
            filters={<SearchField label="Search by name, mobile or unit" {...searchProps} />}
            isFiltered={Boolean(q)}
            emptyState={emptyState}
          />
        )}
      </Tabs>
      {dialog}
    </>
  );
}
