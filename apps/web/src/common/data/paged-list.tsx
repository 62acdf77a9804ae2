import type { Page } from '@serambi/contracts/common';
import { Button } from '@serambi/ui-web';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { toast } from 'sonner';
import { getErrorText } from '../api/error-text';
import { QueryView } from './query-view';

interface PagedListProps<Item> {
  label: string;
  query: UseInfiniteQueryResult<{ pages: Page<Item>[] }, unknown>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A list that grows a page at a time, for places too narrow for a table. */
export function PagedList<Item extends { id: string }>({
  label,
  query,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  async function showNextPage(): Promise<void> {
    const { error } = await query.fetchNextPage();
    if (error) toast.error(getErrorText(error));
  }
  const list = (
    <div className="flex flex-col">
      <ul aria-label={label} className="divide-y">
        {items.map((item) => (
          <li key={item.id}>{renderItem(item)}</li>
        ))}
      </ul>
      {query.hasNextPage && (
        <Button
          variant="outline"
          className="m-3"
          isLoading={query.isFetchingNextPage}
          onClick={showNextPage}
        >
          Show more
        </Button>
      )}
    </div>
  );
  return <QueryView query={query}>{() => (items.length > 0 ? list : emptyState)}</QueryView>;
}
