'use client';

import { API_BASE_PATH } from '@serambi/contracts/common';
import {
  LOG_LAYOUTS,
  type LogFilter,
  type LogName,
  logFilterSchema,
  logNameSchema,
} from '@serambi/contracts/logs';
import { Button, PageHeader, SearchField, Tabs } from '@serambi/ui-web';
import { Download, ScrollText } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { api } from '../../common/api/client';
import { DownloadLink } from '../../common/api/download-link';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { useUrlSearch } from '../../common/data/use-search';
import { replaceUrlParameters, useUrlFilter } from '../../common/url-state';
import { createLogColumns } from './log-columns';
import { LogFilters } from './log-filters';

const tabs = logNameSchema.options
  .filter((name) => name !== 'audit')
  .map((name) => ({ value: name, label: LOG_LAYOUTS[name].title }));

interface LogViewProps {
  logName: LogName;
  query: Record<string, string>;
  filters: ReactNode;
}

/** Leaves out empty fields, and a date whose year is still being typed. */
function toQuery(filter: Record<string, string | undefined>): Record<string, string> {
  const entries = Object.entries(filter).flatMap(([name, value]) =>
    value && logFilterSchema.safeParse({ [name]: value }).success ? [[name, value]] : [],
  );
  return Object.fromEntries(entries);
}

function useLogView(logName: LogName): LogViewProps & { clearColumnFilters: () => void } {
  const { q, searchProps } = useUrlSearch();
  const { from, to, doorId, type, result } = Object.fromEntries(useSearchParams());
  const [filter, setFilter] = useState<LogFilter>(() =>
    toQuery({ from, to, doorId, type, result }),
  );
  function changeFilter(nextFilter: LogFilter): void {
    setFilter(nextFilter);
    replaceUrlParameters(nextFilter);
  }
  const filters = (
    <>
      <SearchField
        label="Search"
        isLabelHidden={false}
        className="flex-[1_1_100%] md:basis-52"
        placeholder={logName === 'audit' ? 'Name or action' : 'Name or unit'}
        {...searchProps}
      />
      <LogFilters logName={logName} filter={filter} onChange={changeFilter} />
    </>
  );
  return {
    logName,
    query: toQuery({ ...filter, q }),
    filters,
    clearColumnFilters: () =>
      changeFilter({ ...filter, doorId: undefined, type: undefined, result: undefined }),
  };
}

function ExportLink({ logName, query }: LogViewProps): ReactElement {
  const url = `${API_BASE_PATH}/manager/logs/${logName}/export?${new URLSearchParams(query)}`;
  return (
    <Button asChild variant="outline" icon={Download}>
      <DownloadLink href={url}>Export CSV</DownloadLink>
    </Button>
  );
}

function LogTable({ logName, query, filters }: LogViewProps): ReactElement {
  const entries = api.useInfiniteQuery(
    'get',
    '/manager/logs/{logName}',
    { params: { path: { logName }, query } },
    tableQueryOptions,
  );
  useRefetchOn(['access.recorded', 'call.ended', 'guardlog.created'], ['/manager/logs/{logName}']);
  return (
    <PagedTable
      label={LOG_LAYOUTS[logName].title}
      query={entries}
      columns={createLogColumns(logName)}
      filters={filters}
      isFiltered={Object.keys(query).length > 0}
      emptyState={{
        icon: ScrollText,
        title: 'Nothing recorded yet',
        message: 'Entries appear here as they happen.',
      }}
    />
  );
}

export function LogsPage(): ReactElement {
  const [logName = 'access', setLogName] = useUrlFilter<LogName>('tab', tabs);
  const view = useLogView(logName);
  function showLog(nextLogName: LogName): void {
    setLogName(nextLogName);
    view.clearColumnFilters();
  }
  return (
    <>
      <PageHeader
        overline="Access"
        title="Logs"
        description="Who came in, who was turned away, who rang, and what the guards noted. Times are Singapore time."
        actions={<ExportLink {...view} />}
      />
      <Tabs label="Logs" tabs={tabs} value={logName} onValueChange={showLog}>
        <LogTable key={logName} {...view} />
      </Tabs>
    </>
  );
}

export function AuditPage(): ReactElement {
  const view = useLogView('audit');
  return (
    <>
      <PageHeader
        overline="Estate"
        title="Audit log"
        description="What each manager and guard did. Nobody can edit these entries."
        actions={<ExportLink {...view} />}
      />
      <LogTable {...view} />
    </>
  );
}
