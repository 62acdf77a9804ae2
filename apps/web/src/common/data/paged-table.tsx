import { cursorPagination } from '@serambi/api-client';
import type { Page } from '@serambi/contracts/common';
import {
  DataTable,
  type DataTableProps,
  EmptyState,
  type EmptyStateProps,
  Pagination,
  TableCard,
} from '@serambi/ui-web';
import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { toast } from 'sonner';
import { getErrorText } from '../api/error-text';
import { QueryView } from './query-view';

/** Options for `api.useInfiniteQuery`. Nothing is cached, so each filter starts at page one. */
export const tableQueryOptions = {
  ...cursorPagination,
  placeholderData: keepPreviousData,
  gcTime: 0,
};

const NO_MATCH_STATE: EmptyStateProps = {
  icon: SearchX,
  tone: 'neutral',
  title: 'Nothing matches',
  message: 'Try a different search, or clear a filter.',
};

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: UseInfiniteQueryResult<{ pages: Page<Row>[] }, unknown>;
  emptyState: EmptyStateProps;
  filters?: ReactNode;
  /** Replaces `emptyState` with a message that no row matches. */
  isFiltered?: boolean;
  /** The number of rows without filters, which gives the number of pages. */
  totalRowCount?: number;
  /** Controls that act on the rows of the current page. */
  renderToolbar?: (rows: Row[]) => ReactNode;
}

export function PagedTable<Row extends { id: string }>({
  query,
  emptyState,
  filters,
  isFiltered,
  totalRowCount,
  renderToolbar,
  ...tableProps
}: PagedTableProps<Row>): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = query.data?.pages ?? [];
  const rows = pages[pageIndex]?.items ?? [];
  const lastPageIndex = Math.max(0, pages.length - 1);
  if (pageIndex > lastPageIndex) setPageIndex(lastPageIndex);
  const isNextPageLoaded = pageIndex < lastPageIndex;
  const hasNextPage = isNextPageLoaded || query.hasNextPage;
  const pageSize = pages[0]?.items.length;
  const pageCount = !isFiltered && totalRowCount && pageSize && Math.ceil(totalRowCount / pageSize);

  function showPage(index: number): void {
    setPageIndex(index);
    container.current?.scrollIntoView();
  }

  async function showNextPage(): Promise<void> {
    const error = isNextPageLoaded ? null : (await query.fetchNextPage()).error;
    if (error) toast.error(getErrorText(error));
    else showPage(pageIndex + 1);
  }

  return (
    <div ref={container} className="scroll-mt-20">
      <TableCard filters={filters}>
        {renderToolbar && rows.length > 0 && (
          <div className="top-[61px] z-10 flex flex-wrap items-center justify-between gap-x-3 border-b bg-surface px-4 py-1 has-[button]:sticky max-sm:[&>button]:mb-2 max-sm:[&>button]:w-full md:px-5 lg:top-0">
            {renderToolbar(rows)}
          </div>
        )}
        <QueryView query={query}>
          {() =>
            rows.length > 0 ? (
              <DataTable rows={rows} {...tableProps} />
            ) : (
              <EmptyState {...(isFiltered ? NO_MATCH_STATE : emptyState)} />
            )
          }
        </QueryView>
        {(pageIndex > 0 || hasNextPage) && (
          <Pagination
            summary={`Page ${pageIndex + 1}${pageCount ? ` of ${pageCount}` : ''}`}
            isLoading={query.isFetchingNextPage}
            onPrevious={pageIndex > 0 ? () => showPage(pageIndex - 1) : undefined}
            onNext={hasNextPage ? showNextPage : undefined}
          />
        )}
      </TableCard>
    </div>
  );
}
