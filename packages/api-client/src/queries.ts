import { IDEMPOTENCY_KEY_HEADER, type Page } from '@serambi/contracts/common';
import type { ServerEventName } from '@serambi/contracts/events';
import type { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './errors';
import type { RealtimeClient } from './realtime-client';
import type { QueryPath } from './schema-types';

/** Options for `useInfiniteQuery` on a list with keyset cursors. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The `retry` option for queries: one more attempt, unless the server refused the request. */
export function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return failureCount < 1 && isTransientError(error);
}

export function createIdempotencyHeaders(key: string): Record<string, string> {
  return { [IDEMPOTENCY_KEY_HEADER]: key };
}

/** Refetches the queries of `paths`, whatever their parameters. */
export async function invalidatePaths(
  queryClient: QueryClient,
  paths: readonly QueryPath[],
): Promise<void> {
  await Promise.all(paths.map((path) => restartQueries(queryClient, ['get', path])));
}

// invalidateQueries alone joins a first fetch in flight, whose response may predate the change.
async function restartQueries(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** The paths whose queries each socket event makes stale. */
export type InvalidationMap = Partial<Record<ServerEventName, readonly QueryPath[]>>;

/** Applies `maps` to each event, and refetches everything when events may have been missed. */
export function subscribeToInvalidations(
  realtime: RealtimeClient,
  queryClient: QueryClient,
  maps: readonly InvalidationMap[],
): () => void {
  const handleEvent = (name: ServerEventName): void => {
    const paths = new Set(maps.flatMap((map) => map[name] ?? []));
    void invalidatePaths(queryClient, [...paths]);
  };
  realtime.socket.onAny(handleEvent);
  const unsubscribeFromSync = realtime.subscribeToSync(() => {
    void restartQueries(queryClient, ['get']);
  });
  return () => {
    realtime.socket.offAny(handleEvent);
    unsubscribeFromSync();
  };
}
