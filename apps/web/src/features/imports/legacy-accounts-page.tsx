'use client';

import { formatPhone } from '@serambi/contracts/auth';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { LEGACY_AUTO_APPROVAL_DAYS, type LegacyAccount } from '@serambi/contracts/imports';
import {
  Badge,
  Button,
  FilterSelect,
  PageHeader,
  SearchField,
  Summary,
  type TableColumn,
  type Tone,
  toOptions,
} from '@serambi/ui-web';
import { ArchiveRestore, Upload } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { formatDate } from '../../common/format';
import { useDialog } from '../../common/forms/use-dialog';
import { useUrlFilter } from '../../common/url-state';
import { RESIDENT_ROLE_LABELS } from '../residents/resident-cells';
import { LegacyImportDialog } from './legacy-import-dialog';

type LinkStatus = LegacyAccount['status'];

const STATUS_LABELS: Record<LinkStatus, string> = {
  unlinked: 'Not signed in yet',
  stale: 'Will need approval',
  registered: 'Already registered',
  linked: 'Linked',
  closed: 'Data erased',
};

const statusOptions = toOptions(STATUS_LABELS);

const STATUS_TONES: Record<LinkStatus, Tone> = {
  unlinked: 'info',
  stale: 'warning',
  registered: 'neutral',
  linked: 'success',
  closed: 'neutral',
};

const columns: TableColumn<LegacyAccount>[] = [
  {
    header: 'Account',
    renderCell: ({ name, mobile, legacyId }) => (
      <Summary
        title={name ?? 'Former resident'}
        detail={mobile ? `${formatPhone(mobile)} · ID ${legacyId}` : `ID ${legacyId}`}
      />
    ),
  },
  { header: 'Unit', className: 'whitespace-nowrap', renderCell: formatUnitLabel },
  { header: 'Role', renderCell: ({ role }) => RESIDENT_ROLE_LABELS[role] },
  { header: 'Doors', renderCell: ({ doorNames }) => doorNames.join(', ') },
  {
    header: 'Imported',
    className: 'whitespace-nowrap',
    renderCell: ({ importedAt }) => formatDate(importedAt),
  },
  {
    header: 'Status',
    renderCell: ({ status }) => <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />,
  },
];

export function LegacyAccountsPage(): ReactElement {
  const { q, searchProps } = useUrlSearch();
  const [status, setStatus] = useUrlFilter('status', statusOptions);
  const { dialog, openDialog } = useDialog();
  const params = { query: { q, status } };
  const query = api.useInfiniteQuery(
    'get',
    '/manager/legacy-accounts',
    { params },
    tableQueryOptions,
  );
  useRefetchOn(['residents.changed'], ['/manager/legacy-accounts']);
  return (
    <>
      <PageHeader
        overline="People"
        title="Earlier-app accounts"
        description={`Anyone listed here who signs in with the same mobile number within ${LEGACY_AUTO_APPROVAL_DAYS} days is approved automatically and keeps their doors.`}
        actions={
          <Button icon={Upload} onClick={() => openDialog(LegacyImportDialog, {})}>
            Import accounts
          </Button>
        }
      />
      <PagedTable
        label="Earlier-app accounts"
        query={query}
        columns={columns}
        filters={
          <>
            <SearchField label="Search by name, mobile or unit" {...searchProps} />
            <FilterSelect
              label="Filter by status"
              emptyLabel="Any status"
              options={statusOptions}
              value={status}
              onValueChange={setStatus}
            />
          </>
        }
        isFiltered={Boolean(q || status)}
        emptyState={{
          icon: ArchiveRestore,
          title: 'No accounts imported',
          message:
            'If your estate used the earlier intercom app, import its accounts so that residents needn’t register again.',
        }}
      />
      {dialog}
    </>
  );
}
