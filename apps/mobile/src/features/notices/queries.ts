import { cursorPagination, flattenPages } from '@serambi/api-client';
import type { Notice, NoticePage } from '@serambi/contracts/notices';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { persistedQuery } from '../../common/queries/query-cache';
import { useIsFeatureEnabled } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';

/** The one query behind the list, the tab badge and the Home card. */
export function useNotices(): UseInfiniteQueryResult<InfiniteData<NoticePage>, unknown> {
  const enabled = useIsFeatureEnabled('notices');
  return useApi().useInfiniteQuery(
    'get',
    '/notices',
    {},
    { ...cursorPagination, ...persistedQuery, enabled },
  );
}

/** Starts from the persisted list, so that a listed notice opens at once and offline. */
export function useNotice(id: string): UseQueryResult<Notice, unknown> {
  const list = useNotices();
  return useApi().useQuery(
    'get',
    '/notices/{id}',
    { params: { path: { id } } },
    {
      initialData: flattenPages(list.data).find((notice) => notice.id === id),
      initialDataUpdatedAt: list.dataUpdatedAt,
    },
  );
}

/**
 * Returns a function that shows the notice `id`, or every notice, as read in the cached list. The
 * server's `notices.changed` event refetches the list.
 */
export function useSetNoticesRead(): (id?: string) => void {
  const queryClient = useQueryClient();
  return (id) =>
    queryClient.setQueriesData<InfiniteData<NoticePage>>(
      { queryKey: ['get', '/notices'] },
      (data) => {
        const isNewlyRead = (notice: Notice): boolean =>
          !notice.isRead && (!id || notice.id === id);
        if (!data || (id && !flattenPages(data).some(isNewlyRead))) return undefined;
        const pages = data.pages.map((page) => ({
          ...page,
          items: page.items.map((notice) =>
            isNewlyRead(notice) ? { ...notice, isRead: true } : notice,
          ),
          unreadCount: id ? page.unreadCount - 1 : 0,
        }));
        return { ...data, pages };
      },
    );
}
