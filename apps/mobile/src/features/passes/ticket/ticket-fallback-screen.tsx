import { radii } from '@serambi/design-tokens';
import { Skeleton, SkeletonList, StackScreen } from '@serambi/ui-mobile';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '../../../common/queries/query-state';

/** The loading, offline, missing and error states of a screen that leads with a ticket. */
export function TicketFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const skeleton = (
    <>
      <Skeleton height={360} radius={radii.card} />
      <SkeletonList rowCount={2} />
    </>
  );
  return (
    <StackScreen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {null}
      </QueryState>
    </StackScreen>
  );
}
