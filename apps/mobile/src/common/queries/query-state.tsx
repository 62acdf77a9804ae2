import { isApiError } from '@serambi/api-client';
import { EmptyState, ErrorState, SkeletonList } from '@serambi/ui-mobile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/error-text';
import { useIsOnline } from './use-is-online';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  /** Defaults to a list of cards. */
  skeleton?: ReactNode;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** A damaged link has an invalid id, which no retry can fix. */
function isMissingResource(error: unknown): boolean {
  return (
    isApiError(error, 'not_found', 'invalid_input') &&
    (error.code === 'not_found' || error.fieldErrors.some(({ path }) => path === 'id'))
  );
}

/**
 * Renders `children` whenever the query has data, however stale; until then a skeleton, the
 * offline state or an error with retry. In a `PagedList`, wrap it around the empty state.
 */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();

  if (isMissingResource(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  if (query.data !== undefined)
    return typeof children === 'function' ? children(query.data) : children;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <ErrorState
      title={t('loadFailed')}
      message={getErrorText(query.error)}
      retryLabel={t('retry')}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  );
}
