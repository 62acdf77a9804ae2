import {
  audienceSchema,
  type CreatePostInput,
  createPostSchema,
  DEFAULT_POLL_DURATION_DAYS,
  type Post,
  type PostType,
  postTypeSchema,
} from '@serambi/contracts/community';
import { z } from 'zod';

const postFieldsSchema = z.object({
  type: postTypeSchema,
  audience: audienceSchema,
  body: z.string(),
  pollOptions: z.array(z.string()),
  pollDurationDays: z.number(),
});
export type PostFormValues = z.infer<typeof postFieldsSchema>;

/** Sends poll fields only for a poll, and without the options that were left blank. */
export const postFormSchema = postFieldsSchema
  .transform(
    ({ pollOptions, pollDurationDays, ...post }): CreatePostInput =>
      post.type === 'poll'
        ? {
            ...post,
            pollDurationDays,
            pollOptions: pollOptions.filter((label) => label.trim() !== ''),
          }
        : post,
  )
  .pipe(createPostSchema);

export function buildPostFormValues(type: PostType, post?: Post): PostFormValues {
  return {
    type,
    audience: post?.audience ?? 'estate',
    body: post?.body ?? '',
    pollOptions: post?.poll?.options.map(({ label }) => label) ?? ['', ''],
    pollDurationDays: DEFAULT_POLL_DURATION_DAYS,
  };
}
