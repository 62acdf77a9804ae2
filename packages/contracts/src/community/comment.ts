import { z } from 'zod';
import { createPageSchema, idSchema } from '../common';
import { photoSchema } from '../files';
import { contentFields, createCommunityTextSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';
import { postSchema } from './post';
import { newProviderSchema, providerSummarySchema } from './provider';

/** Attaching a provider, by `providerId` or as `newProvider`, also recommends it. */
export const createCommentSchema = z
  .object({
    body: createCommunityTextSchema(COMMUNITY_LIMITS.commentLength, { allowEmpty: true }),
    /** A reply to a reply joins the same thread. */
    replyToId: idSchema.nullish(),
    photoId: idSchema.nullish(),
    providerId: idSchema.nullish(),
    newProvider: newProviderSchema.nullish(),
  })
  .refine(
    (comment) => comment.body || comment.photoId || comment.providerId || comment.newProvider,
    {
      path: ['body'],
      params: { code: 'required' },
    },
  );
export type CreateCommentInput = z.infer<typeof createCommentSchema>;

export const updateCommentSchema = z.object({
  body: createCommunityTextSchema(COMMUNITY_LIMITS.commentLength),
});
export type UpdateCommentInput = z.infer<typeof updateCommentSchema>;

export const commentSchema = z
  .object({
    ...contentFields,
    postId: idSchema,
    /** The first comment of the thread; null for that comment, or when the viewer cannot see it. */
    replyToId: idSchema.nullable(),
    photo: photoSchema.nullable(),
    provider: providerSummarySchema.nullable(),
    reactionCount: z.int(),
    hasReacted: z.boolean(),
    isAccepted: z.boolean(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

/** In display order: threads oldest first, each followed by its replies. */
export const commentPageSchema = createPageSchema(commentSchema);

export const postDetailSchema = z
  .object({ ...postSchema.shape, acceptedComment: commentSchema.nullable() })
  .meta({ id: 'PostDetail' });
export type PostDetail = z.infer<typeof postDetailSchema>;
