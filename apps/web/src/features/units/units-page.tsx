'use client';

import { formatUnitLabel, type ManagedUnit } from '@serambi/contracts/estates';
import {
  ActionMenu,
  Badge,
  Button,
  Counter,
  CounterRow,
  FilterSelect,
  PageHeader,
  SearchField,
  type TableColumn,
  toOptions,
} from '@serambi/ui-web';
import {
  Building2,
  CirclePause,
  CirclePlay,
  Pencil,
  Plus,
  Trash2,
  Upload,
  Users,
} from 'lucide-react';
import { useRouter } from 'next/navigation';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { useAction } from '../../common/api/use-action';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { useDialog } from '../../common/forms/use-dialog';
import { useUrlFilter } from '../../common/url-state';
import { UnitImportDialog } from '../imports/unit-import-dialog';
import { DeleteUnitDialog, SuspendDialog, UnitFormDialog } from './unit-dialogs';

const statusOptions = toOptions({ active: 'Active', suspended: 'Suspended' });

const columns: TableColumn<ManagedUnit>[] = [
  { header: 'Unit', className: 'whitespace-nowrap font-bold', renderCell: formatUnitLabel },
  {
    header: 'Residents',
    renderCell: ({ residentNames }) =>
      residentNames.join(', ') || <span className="text-secondary">Nobody yet</span>,
  },
  {
    header: 'Access',
    className: 'md:w-1/3',
    renderCell: ({ accessStatus, suspensionReason }) =>
      accessStatus === 'active' ? (
        <Badge tone="success" label="Active" />
      ) : (
        <div>
          <Badge tone="warning" label="Suspended" />
          <p className="mt-1 text-caption text-secondary">{suspensionReason}</p>
        </div>
      ),
  },
];

export function UnitsPage(): ReactElement {
  const router = useRouter();
  const { q, searchProps } = useUrlSearch();
  const [block, setBlock] = useUrlFilter('block');
  const [status, setStatus] = useUrlFilter('status', statusOptions);
  const params = { query: { q, block, status } };
  const query = api.useInfiniteQuery('get', '/manager/units', { params }, tableQueryOptions);
  useRefetchOn(['residents.changed'], ['/manager/units']);
  const { blocks = [], counts } = query.data?.pages[0] ?? {};
  const { dialog, openDialog } = useDialog();
  const restoration = useAction({
    sendRequest: (unit: ManagedUnit) =>
      api.http.POST('/manager/units/{id}/restore', { params: { path: unit } }),
    successMessage: 'Unit restored',
  });

  const renderActions = (unit: ManagedUnit): ReactElement => (
    <ActionMenu
      label={`Actions for ${formatUnitLabel(unit)}`}
      actions={[
        { label: 'Edit', icon: Pencil, onSelect: () => openDialog(UnitFormDialog, { unit }) },
        unit.accessStatus === 'active'
          ? {
              label: 'Suspend',
              icon: CirclePause,
              onSelect: () => openDialog(SuspendDialog, { unit }),
            }
          : { label: 'Restore', icon: CirclePlay, onSelect: () => restoration.mutate(unit) },
        {
          label: 'See residents',
          icon: Users,
          isHidden: unit.residentNames.length === 0,
          onSelect: () =>
            router.push(`/manager/residents?${new URLSearchParams({ q: formatUnitLabel(unit) })}`),
        },
        {
          label: 'Delete',
          icon: Trash2,
          isDestructive: true,
          isHidden: unit.residentNames.length > 0,
          onSelect: () => openDialog(DeleteUnitDialog, { unit }),
        },
      ]}
    />
  );

  return (
    <>
      <PageHeader
        overline="People"
        title="Units"
        description="Residents can register only for a unit in this list."
        actions={
          <>
            <Button
              variant="outline"
              icon={Upload}
              onClick={() => openDialog(UnitImportDialog, {})}
            >
              Import units
            </Button>
            <Button icon={Plus} onClick={() => openDialog(UnitFormDialog, { unit: null })}>
              Add unit
            </Button>
          </>
        }
      />
      {!query.isLoadingError && (
        <CounterRow>
          <Counter label="Units" singularLabel="Unit" icon={Building2} value={counts?.total} />
          <Counter label="With residents" icon={Users} tone="success" value={counts?.occupied} />
          <Counter label="Suspended" icon={CirclePause} tone="warning" value={counts?.suspended} />
        </CounterRow>
      )}
      <PagedTable
        label="Units"
        query={query}
        totalRowCount={counts?.total}
        columns={columns}
        renderActions={renderActions}
        filters={
          <>
            <SearchField label="Search by unit number" {...searchProps} />
            <FilterSelect
              label="Filter by block"
              emptyLabel="All blocks"
              options={blocks.map((name) => ({ value: name, label: `Blk ${name}` }))}
              value={block}
              onValueChange={setBlock}
            />
            <FilterSelect
              label="Filter by access"
              emptyLabel="Any access"
              options={statusOptions}
              value={status}
              onValueChange={setStatus}
            />
          </>
        }
        isFiltered={Boolean(q || block || status)}
        emptyState={{
          icon: Building2,
          title: 'No units yet',
          message: 'Import your whole list from a spreadsheet, or add units one at a time.',
        }}
      />
      {dialog}
    </>
  );
}
