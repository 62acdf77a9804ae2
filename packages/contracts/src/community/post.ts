import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../common';
import { photoSchema } from '../files';
import { contentFields, createCommunityTextSchema, photoIdsSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';
import { pollOptionsSchema, pollSchema } from './poll';
import { providerSummarySchema } from './provider';

export const postTypeSchema = z.enum(['discussion', 'question', 'lost', 'found', 'poll']);
export type PostType = z.infer<typeof postTypeSchema>;

export const audienceSchema = z.enum(['estate', 'block']);

const editableFields = z.object({
  body: createCommunityTextSchema(COMMUNITY_LIMITS.postLength),
  photoIds: photoIdsSchema.optional(),
  pollOptions: pollOptionsSchema.optional(),
});

export const createPostSchema = editableFields
  .extend({
    type: postTypeSchema,
    /** Defaults to `estate`. */
    audience: audienceSchema.optional(),
    pollDurationDays: z.int().min(1).max(COMMUNITY_LIMITS.pollDurationDays).optional(),
  })
  .refine((post) => post.type !== 'poll' || post.pollOptions !== undefined, {
    path: ['pollOptions'],
    params: { code: 'required' },
  });
export type CreatePostInput = z.infer<typeof createPostSchema>;

export const updatePostSchema = editableFields.partial();
export type UpdatePostInput = z.infer<typeof updatePostSchema>;

/** Marks a question or a lost or found post. Only a question takes `acceptedCommentId`. */
export const resolvePostSchema = z.object({
  isResolved: z.boolean(),
  acceptedCommentId: idSchema.nullish(),
});
export type ResolvePostInput = z.infer<typeof resolvePostSchema>;

export const feedFilterSchema = z.enum([
  'all',
  'block',
  'questions',
  'lost_found',
  'polls',
  'mine',
  'bookmarked',
]);
export type FeedFilter = z.infer<typeof feedFilterSchema>;

export const feedQuerySchema = pageQuerySchema.extend({ filter: feedFilterSchema.optional() });
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const postSchema = z
  .object({
    ...contentFields,
    type: postTypeSchema,
    audience: audienceSchema,
    photos: z.array(photoSchema),
    reactionCount: z.int(),
    hasReacted: z.boolean(),
    commentCount: z.int(),
    isBookmarked: z.boolean(),
    isResolved: z.boolean(),
    canResolve: z.boolean(),
    canComment: z.boolean(),
    poll: pollSchema.nullable(),
    /** On a question: the provider of the accepted answer, or else of the first answer with one. */
    provider: providerSummarySchema.nullable(),
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema);
