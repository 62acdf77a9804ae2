'use client';

import { flattenPages } from '@serambi/api-client';
import type { ManagedResident } from '@serambi/contracts/residents';
import {
  Button,
  Checkbox,
  IconButton,
  PageHeader,
  SearchField,
  type TableColumn,
} from '@serambi/ui-web';
import { Check, Pencil, QrCode, UserCheck } from 'lucide-react';
import Link from 'next/link';
import { type ReactElement, useState } from 'react';
import { toast } from 'sonner';
import { api } from '../../common/api/client';
import { useAction } from '../../common/api/use-action';
import { PagedTable } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { formatCount, formatDate, formatTime } from '../../common/format';
import { useDialog } from '../../common/forms/use-dialog';
import { HouseholdList, ResidentSummary, unitColumn } from './resident-cells';
import { CorrectionDialog, RejectDialog } from './resident-dialogs';
import { useResidents } from './use-residents';

const detailColumns: TableColumn<ManagedResident>[] = [
  unitColumn,
  {
    header: 'Already in this unit',
    className: 'md:min-w-28 xl:min-w-44',
    renderCell: ({ household, otherApplicantNames }) => (
      <div>
        <HouseholdList members={household} />
        {otherApplicantNames.length > 0 && (
          <p className="text-caption text-warning">
            Also applying: {otherApplicantNames.join(', ')}
          </p>
        )}
      </div>
    ),
  },
  {
    header: 'Applied',
    isSecondary: true,
    className: 'whitespace-nowrap',
    renderCell: ({ createdAt }) => (
      <div>
        {formatDate(createdAt)}
        <p className="text-caption text-secondary">{formatTime(createdAt)}</p>
      </div>
    ),
  },
];

async function approveResidents(residents: ManagedResident[]): Promise<void> {
  const { data } = await api.http.POST('/manager/residents/approve', {
    body: { residentIds: residents.map(({ id }) => id) },
  });
  const approved = residents.filter(({ id }) => data?.approvedIds.includes(id));
  const skippedCount = residents.length - approved.length;
  if (approved.length > 0) {
    const subject =
      approved.length === 1 ? approved[0]?.name : formatCount(approved.length, 'resident');
    toast.success(`${subject} approved`);
  }
  if (skippedCount > 0) {
    toast.warning(
      `${formatCount(skippedCount, 'application was', 'applications were')} no longer waiting`,
    );
  }
}

export function ApprovalsPage(): ReactElement {
  const { q, searchProps } = useUrlSearch();
  const query = useResidents({ status: 'pending', q });
  const { dialog, openDialog } = useDialog();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedResidents = flattenPages(query.data).filter(({ id }) => selectedIds.includes(id));
  const approval = useAction({ sendRequest: approveResidents });

  function setSelected(residents: ManagedResident[], isSelected: boolean): void {
    const ids = residents.map(({ id }) => id);
    setSelectedIds([...selectedIds.filter((id) => !ids.includes(id)), ...(isSelected ? ids : [])]);
  }

  const applicantColumn: TableColumn<ManagedResident> = {
    header: 'Applicant',
    renderCell: (resident) => (
      <div className="flex items-center">
        <Checkbox
          label={`Select ${resident.name}`}
          isLabelHidden
          className="pr-3"
          checked={selectedIds.includes(resident.id)}
          onChange={(event) => setSelected([resident], event.target.checked)}
        />
        <ResidentSummary resident={resident} />
      </div>
    ),
  };

  return (
    <>
      <PageHeader
        overline="People"
        title="Approvals"
        description="Check each applicant against your records. Approval lets them open the unit’s doors straight away."
        actions={
          <Button asChild variant="outline" icon={QrCode}>
            <Link href="/manager/poster">Registration poster</Link>
          </Button>
        }
      />
      <PagedTable
        label="Waiting for approval"
        query={query}
        totalRowCount={query.data?.pages[0]?.counts.pending}
        columns={[applicantColumn, ...detailColumns]}
        filters={<SearchField label="Search by name, mobile or unit" {...searchProps} />}
        isFiltered={Boolean(q)}
        renderToolbar={(rows) => (
          <>
            <Checkbox
              label="Select all on this page"
              checked={rows.every(({ id }) => selectedIds.includes(id))}
              onChange={(event) => setSelected(rows, event.target.checked)}
            />
            {selectedResidents.length > 0 && (
              <Button
                size="small"
                isLoading={approval.isPending}
                onClick={() => approval.mutate(selectedResidents)}
              >
                {`Approve ${selectedResidents.length} selected`}
              </Button>
            )}
          </>
        )}
        renderActions={(resident) => (
          <>
            <IconButton
              icon={Pencil}
              size="small"
              label={`Correct details of ${resident.name}`}
              onClick={() => openDialog(CorrectionDialog, { resident })}
            />
            <Button
              variant="outline"
              size="small"
              aria-label={`Reject ${resident.name}`}
              onClick={() => openDialog(RejectDialog, { resident })}
            >
              Reject
            </Button>
            <Button
              variant="secondary"
              size="small"
              icon={Check}
              aria-label={`Approve ${resident.name}`}
              isLoading={approval.isPending && approval.variables.includes(resident)}
              onClick={() => approval.mutate([resident])}
            >
              Approve
            </Button>
          </>
        )}
        emptyState={{
          icon: UserCheck,
          tone: 'success',
          title: 'Nobody is waiting',
          message:
            'Registrations appear here as they come in. Put up the poster to invite residents.',
        }}
      />
      {dialog}
    </>
  );
}
