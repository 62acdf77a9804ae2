import { useToast } from '@serambi/ui-mobile';
import { useCallback } from 'react';
import type { Namespace } from '../../locales';
import { useErrorText } from './error-text';

/** Returns a function that shows a failure as a toast, for a mutation's `onError`. */
export function useErrorToast(namespace?: Namespace): (error: unknown) => void {
  const { showToast } = useToast();
  const getErrorText = useErrorText(namespace);
  return useCallback(
    (error) => showToast({ tone: 'error', message: getErrorText(error) }),
    [showToast, getErrorText],
  );
}
