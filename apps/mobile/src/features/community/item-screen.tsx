import { isApiError } from '@serambi/api-client';
import { StackScreen } from '@serambi/ui-mobile';
import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { QueryState } from '../../common/queries/query-state';

interface ItemScreenProps<Item> {
  /** The title until the item has loaded, and after it is gone. */
  title: string;
  subtitle?: string;
  query: UseQueryResult<Item, unknown>;
  /** The part of the item that a list has cached, shown until the rest has loaded. */
  preview?: ReactNode;
  skeleton?: ReactNode;
  /** Renders the whole screen of the item. */
  children(item: Item): ReactElement;
}

export function ItemScreen<Item extends { id: string }>({
  title,
  subtitle,
  query,
  preview,
  skeleton,
  children,
}: ItemScreenProps<Item>): ReactElement {
  const isMissing = isApiError(query.error, 'not_found');
  if (query.data && !isMissing) {
    return <Fragment key={query.data.id}>{children(query.data)}</Fragment>;
  }
  return (
    <StackScreen title={title} subtitle={subtitle}>
      {!isMissing && preview}
      <QueryState query={query} skeleton={skeleton}>
        {null}
      </QueryState>
    </StackScreen>
  );
}
