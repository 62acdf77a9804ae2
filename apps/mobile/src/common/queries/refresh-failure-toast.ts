import { isApiError } from '@serambi/api-client';
import { useToast } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Reports a 5xx response to a refetch, after which a screen keeps showing its cached data. */
export function RefreshFailureToast(): null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const { data, error } = event.query.state;
        const isServerError = isApiError(error) && error.status >= 500;
        if (isServerError && data !== undefined && event.query.isActive()) {
          showToast({ tone: 'error', message: t('refreshFailed') });
        }
      }),
    [queryClient, showToast, t],
  );
  return null;
}
