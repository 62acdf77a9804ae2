import { ErrorState, SkeletonList } from '@serambi/ui-web';
import type { ReactNode } from 'react';
import { refetchFailedQueries } from '../api/client';
import { getErrorText } from '../api/error-text';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its error with a retry button, or else a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <ErrorState message={getErrorText(query.error)} onRetry={refetchFailedQueries} />;
}
