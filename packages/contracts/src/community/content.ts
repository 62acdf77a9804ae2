import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common';
import { COMMUNITY_LIMITS } from './limits';
import { moderationNoticeSchema } from './rules';
import { containsNric } from './word-filter';

export const contentKindSchema = z.enum([
  'post',
  'listing',
  'comment',
  'recommendation',
  'message',
]);
export type ContentKind = z.infer<typeof contentKindSchema>;

export function createCommunityTextSchema(
  maxLength: number,
  options?: { allowEmpty: boolean },
): z.ZodString {
  return createTextSchema(maxLength, options).refine((text) => !containsNric(text), {
    params: { code: 'contains_nric' },
  });
}

export const photoIdsSchema = z.array(idSchema).max(COMMUNITY_LIMITS.photoCount);

/** All that neighbours learn about a member. `id` is the member id, never the resident id. */
export const memberSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    block: z.string().nullable(),
    /** The member has moved out: they have no card and take no messages. */
    isFormerResident: z.boolean(),
    /** `displayName` is an English placeholder, which the app replaces with its translation. */
    isNameHidden: z.boolean(),
    isMe: z.boolean(),
  })
  .meta({ id: 'CommunityMember' });
export type Member = z.infer<typeof memberSchema>;

/** The response fields of everything that a member writes. An author can always delete. */
export const contentFields = {
  id: idSchema,
  author: memberSchema,
  body: z.string(),
  createdAt: timestampSchema,
  isEdited: z.boolean(),
  moderation: moderationNoticeSchema.nullable(),
  canEdit: z.boolean(),
};
