import { type Comment, type Post, updateCommentSchema } from '@serambi/contracts/community';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { useContentMenu } from '../content/use-content-menu';
import { applyReaction, useOptimisticToggle } from '../content/use-optimistic-toggle';
import { useOpenDialog } from '../dialogs/dialog-host';
import { TextSheet } from '../drafts/text-sheet';
import { POST_PATHS } from '../invalidations';
import { updateCachedItem, updateCachedPost } from '../posts/post-cache';
import { usePostActions } from '../posts/use-post-actions';
import { buildIdParams } from '../queries';

interface CommentActions {
  setReaction(hasReacted: boolean): void;
  acceptAnswer(): void;
  openOptions(): void;
}

export function useCommentActions(post: Post, comment: Comment): CommentActions {
  const { t } = useTranslation(['community', 'common']);
  const { http } = useApi();
  const queryClient = useQueryClient();
  const sendToggle = useOptimisticToggle();
  const openDialog = useOpenDialog();
  const openContentMenu = useContentMenu();
  const { setResolution } = usePostActions(post.id);
  const params = buildIdParams(comment.id);

  function showReaction(hasReacted: boolean): void {
    updateCachedItem<Comment>(queryClient, '/community/posts/{id}/comments', comment.id, (cached) =>
      applyReaction(cached, hasReacted),
    );
    if (comment.isAccepted) {
      updateCachedPost(queryClient, post.id, () => ({
        acceptedComment: applyReaction(comment, hasReacted),
      }));
    }
  }

  function editComment(): void {
    openDialog((props) => (
      <TextSheet
        title={t('comments.editTitle')}
        label={t('comments.label')}
        submitLabel={t('common:save')}
        draftKey={`comment.${comment.id}`}
        bodySchema={updateCommentSchema.shape.body}
        initialBody={comment.body}
        saveBody={(body) => http.PATCH('/community/comments/{id}', { ...params, body: { body } })}
        stalePaths={POST_PATHS}
        {...props}
      />
    ));
  }

  return {
    setReaction: (value) =>
      sendToggle({
        value,
        showValue: showReaction,
        path: '/community/comments/{id}/reaction',
        id: comment.id,
      }),
    acceptAnswer: () => setResolution({ isResolved: true, acceptedCommentId: comment.id }),
    openOptions: () =>
      openContentMenu({
        kind: 'comment',
        item: comment,
        extraActions: [
          post.canResolve &&
            comment.isAccepted && {
              icon: 'close-circle-outline',
              label: t('comments.unaccept'),
              onPress: () => setResolution({ isResolved: false }),
            },
        ],
        editItem: editComment,
        deleteItem: () => http.DELETE('/community/comments/{id}', params),
      }),
  };
}
