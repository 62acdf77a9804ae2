import type { QueryPath } from '@serambi/api-client';
import type { Post } from '@serambi/contracts/community';
import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { buildIdParams } from '../queries';

interface Toggle {
  path:
    | `/community/${'posts' | 'comments'}/{id}/reaction`
    | `/community/${'posts' | 'listings'}/{id}/bookmark`;
  id: string;
  value: boolean;
  /** Writes `value` to the cached item. */
  showValue(value: boolean): void;
  /** The queries to refetch once the server has the value. */
  stalePaths?: QueryPath[];
}

/** Returns a function that shows a reaction or a bookmark at once, and reverts it on a failure. */
export function useOptimisticToggle(): (toggle: Toggle) => void {
  const { http } = useApi();
  const invalidatePaths = useInvalidatePaths();
  const showError = useErrorToast('community');
  return useMutation({
    // Requests of one scope are sent in order, so the last tap decides.
    scope: { id: 'community-toggles' },
    mutationFn: ({ path, id, value }: Toggle) =>
      value ? http.PUT(path, buildIdParams(id)) : http.DELETE(path, buildIdParams(id)),
    onMutate: ({ value, showValue }) => showValue(value),
    onSuccess: (_, { stalePaths = [] }) => void invalidatePaths(...stalePaths),
    onError(error, { value, showValue }) {
      showValue(!value);
      showError(error);
    },
  }).mutate;
}

export function applyReaction<Item extends Pick<Post, 'hasReacted' | 'reactionCount'>>(
  item: Item,
  hasReacted: boolean,
): Item {
  const reactionCount = item.reactionCount + Number(hasReacted) - Number(item.hasReacted);
  return { ...item, hasReacted, reactionCount };
}
