import type { QueryPath } from '@serambi/api-client';
import { useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { COMMUNITY_PATHS } from './invalidations';

export interface CommunityRequest {
  sendRequest(): Promise<unknown>;
  /** The queries to refetch. Defaults to all of Community. */
  stalePaths?: readonly QueryPath[];
  successMessage?: string;
}

/** Sends one-tap requests. A failure is shown as a toast, and refetches too, as after a conflict. */
export function useCommunityRequest(): {
  runRequest(request: CommunityRequest): void;
  isPending: boolean;
} {
  const { showToast } = useToast();
  const invalidatePaths = useInvalidatePaths();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }: CommunityRequest) => sendRequest(),
    onSuccess: (_, { successMessage }) => successMessage && showToast({ message: successMessage }),
    onError: useErrorToast('community'),
    onSettled(_, error, { stalePaths = COMMUNITY_PATHS }) {
      const refetch = invalidatePaths(...stalePaths);
      return error ? undefined : refetch;
    },
  });
  return { runRequest: mutate, isPending };
}
