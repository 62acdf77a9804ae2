'use client';

import { joinDetails } from '@serambi/contracts/common';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { type PassTab, type StaffPass, VISITOR_RETENTION_DAYS } from '@serambi/contracts/passes';
import {
  Badge,
  FilterSelect,
  IconButton,
  PageHeader,
  SearchField,
  Summary,
  type TableColumn,
  toOptions,
} from '@serambi/ui-web';
import { ChevronRight, Ticket } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { useDialog } from '../../common/forms/use-dialog';
import { useUrlFilter } from '../../common/url-state';
import {
  formatEntries,
  formatPassWindow,
  formatVisitorName,
  getPassBadge,
  PASS_KINDS,
} from './pass-labels';
import { PassSheet } from './pass-sheet';
import { PassSummary } from './pass-summary';
import { getPagesRefetchDelayMs } from './refetch-delay';

const tabOptions = toOptions<PassTab>({ active: 'Active', upcoming: 'Upcoming', expired: 'Ended' });
const queryOptions = { ...tableQueryOptions, refetchInterval: getPagesRefetchDelayMs };

function describeKind({ kind, visitorName, groupTitle, plate }: StaffPass): string {
  return joinDetails(groupTitle ?? (visitorName && PASS_KINDS[kind].label), plate);
}

const columns: TableColumn<StaffPass>[] = [
  {
    header: 'Visitor',
    className: 'md:w-[30%]',
    renderCell: (pass) => <PassSummary pass={pass} detail={describeKind(pass)} />,
  },
  {
    header: 'Invited by',
    renderCell: ({ unit, creatorName }) => (
      <Summary
        title={<span className="md:whitespace-nowrap">{formatUnitLabel(unit)}</span>}
        detail={creatorName}
      />
    ),
  },
  { header: 'Valid', renderCell: formatPassWindow },
  {
    header: 'Entries',
    isSecondary: true,
    className: 'md:whitespace-nowrap',
    renderCell: formatEntries,
  },
  { header: 'Status', renderCell: (pass) => <Badge {...getPassBadge(pass)} /> },
];

export function PassesPage(): ReactElement {
  const { q, searchProps } = useUrlSearch();
  const [tab, setTab] = useUrlFilter('status', tabOptions);
  const query = api.useInfiniteQuery(
    'get',
    '/manager/passes',
    { params: { query: { q, tab } } },
    queryOptions,
  );
  useRefetchOn(['pass.updated'], ['/manager/passes']);
  const { dialog, openDialog } = useDialog();

  return (
    <>
      <PageHeader
        overline="Access"
        title="Visitor passes"
        description={`Residents create and change passes in the app. Names and plates are erased ${VISITOR_RETENTION_DAYS} days after a pass ends.`}
      />
      <PagedTable
        label="Visitor passes"
        query={query}
        columns={columns}
        renderActions={(pass) => (
          <IconButton
            size="small"
            icon={ChevronRight}
            label={`Details of ${formatVisitorName(pass)}`}
            onClick={() => openDialog(PassSheet, { pass })}
          />
        )}
        filters={
          <>
            <SearchField label="Search by visitor, plate or unit" {...searchProps} />
            <FilterSelect
              label="Filter by status"
              emptyLabel="All passes"
              options={tabOptions}
              value={tab}
              onValueChange={setTab}
            />
          </>
        }
        isFiltered={Boolean(q || tab)}
        emptyState={{
          icon: Ticket,
          title: 'No passes yet',
          message: 'A pass appears here as soon as a resident invites a visitor.',
        }}
      />
      {dialog}
    </>
  );
}
