import type { PostDetail, ResolvePostInput } from '@serambi/contracts/community';
import { useQueryClient } from '@tanstack/react-query';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useApi } from '../../../common/session/session-context';
import { applyReaction, useOptimisticToggle } from '../content/use-optimistic-toggle';
import { buildIdParams } from '../queries';
import { updateCachedPost } from './post-cache';

interface PostActions {
  setReaction(hasReacted: boolean): void;
  setBookmark(isBookmarked: boolean): void;
  castVote(optionIndex: number): void;
  setResolution(resolution: ResolvePostInput): void;
}

export function usePostActions(postId: string): PostActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendToggle = useOptimisticToggle();
  const params = buildIdParams(postId);
  const options = {
    scope: { id: 'community-post-updates' },
    onSuccess: (post: PostDetail) => updateCachedPost(queryClient, post.id, () => post),
    onError: useErrorToast('community'),
  };
  const vote = api.useMutation('put', '/community/posts/{id}/vote', options);
  const resolution = api.useMutation('put', '/community/posts/{id}/resolution', options);

  return {
    setReaction: (value) =>
      sendToggle({
        value,
        showValue: (hasReacted) =>
          updateCachedPost(queryClient, postId, (post) => applyReaction(post, hasReacted)),
        path: '/community/posts/{id}/reaction',
        id: postId,
      }),
    setBookmark: (value) =>
      sendToggle({
        value,
        showValue: (isBookmarked) =>
          updateCachedPost(queryClient, postId, () => ({ isBookmarked })),
        path: '/community/posts/{id}/bookmark',
        id: postId,
      }),
    castVote: (optionIndex) => vote.mutate({ ...params, body: { optionIndex } }),
    setResolution: (body) => resolution.mutate({ ...params, body }),
  };
}
