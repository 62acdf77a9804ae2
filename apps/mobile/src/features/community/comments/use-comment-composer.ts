import { type Comment, createCommentSchema } from '@serambi/contracts/community';
import { z } from 'zod';
import type { SchemaForm } from '../../../common/forms/use-schema-form';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import type { ProviderChoice } from '../../recommendations/provider-picker';
import { type DraftController, useDraftForm } from '../drafts/use-draft-form';
import { POST_PATHS } from '../invalidations';
import { useMemberText } from '../members/use-member-text';
import { buildIdParams } from '../queries';

const commentFormSchema = z.object({
  body: createCommentSchema.shape.body,
  replyTo: z.object({ id: z.string(), name: z.string() }).nullable(),
  provider: z.custom<ProviderChoice>().nullable(),
});
type CommentFormValues = z.infer<typeof commentFormSchema>;

export interface CommentComposer {
  form: SchemaForm<CommentFormValues, CommentFormValues>;
  draft: DraftController;
  /** Focuses the input, to answer `comment` or, when it is null, the post. */
  startReply(comment: Comment | null): void;
  sendComment(): Promise<void>;
}

export function useCommentComposer(
  postId: string,
  onSent: (commentId: string) => void,
): CommentComposer {
  const { getMemberName } = useMemberText();
  const invalidatePaths = useInvalidatePaths();
  const creation = useApi().useMutation('post', '/community/posts/{id}/comments');
  const { form, draft, createSubmitHandler } = useDraftForm(commentFormSchema, {
    draftKey: `reply.${postId}`,
    namespace: 'community',
    mode: 'onChange',
    initialValues: { body: '', replyTo: null, provider: null },
  });

  return {
    form,
    draft,
    startReply(comment) {
      form.setValue('replyTo', comment && { id: comment.id, name: getMemberName(comment.author) });
      form.setFocus('body');
    },
    sendComment: createSubmitHandler(
      async ({ body, replyTo, provider }, { photoIds: [photoId], headers }) => {
        const { id } = await creation.mutateAsync({
          ...buildIdParams(postId),
          headers,
          body: { body, photoId, replyToId: replyTo?.id, ...provider?.attachment },
        });
        onSent(id);
        void invalidatePaths(...POST_PATHS);
      },
    ),
  };
}
