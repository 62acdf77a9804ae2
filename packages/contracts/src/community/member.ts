import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { createCommunityTextSchema, memberSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';
import { listingSummarySchema } from './listing';
import { communityRuleSchema } from './rules';
import { findHeldTerm } from './word-filter';

const RESERVED_WORD = /\b(?:admin|manager|guard|council|official|mgmt)s?\b/;
const RESERVED_SEQUENCE =
  /^admin|admins?$|administrator|management|managingagent|mcst|security|guardhouse|moderator|serambi|formerresident|pengurus|pengawal|keselamatan|管理|保安|物业/;
/** A Greek or Cyrillic letter beside a Latin one, as in a look-alike of a reserved name. */
const MIXED_SCRIPT = /[a-z][\u0370-\u052f]|[\u0370-\u052f][a-z]/i;

/** Ignores case, accents, spacing and punctuation, so that `M.C.S.T` is reserved too. */
function isReservedDisplayName(displayName: string): boolean {
  const words = displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\P{L}+/gu, ' ');
  return RESERVED_WORD.test(words) || RESERVED_SEQUENCE.test(words.replaceAll(' ', ''));
}

export const displayNameSchema = createCommunityTextSchema(COMMUNITY_LIMITS.displayNameLength)
  .refine((name) => !isReservedDisplayName(name), { params: { code: 'display_name_reserved' } })
  .refine(
    (name) =>
      name === '' ||
      (/\p{L}/u.test(name) &&
        !/[\p{Cc}\u202a-\u202e\u2066-\u2069\u115f\u1160\u3164\uffa0]/u.test(name) &&
        !MIXED_SCRIPT.test(name) &&
        !findHeldTerm(name)),
    { params: { code: 'display_name_not_allowed' } },
  );

/** Joins, or changes the profile. An omitted optional field keeps its value. */
export const saveMembershipSchema = z.object({
  displayName: displayNameSchema,
  hasAcceptedRules: z.boolean().refine(Boolean, { params: { code: 'rules_not_accepted' } }),
  isBlockVisible: z.boolean().optional(),
  photoId: idSchema.nullish(),
});
export type SaveMembershipInput = z.infer<typeof saveMembershipSchema>;

const pushSettingFields = z.object({
  messages: z.boolean(),
  replies: z.boolean(),
  savedSearches: z.boolean(),
});
export type PushSettings = z.infer<typeof pushSettingFields>;

export const updatePushSettingsSchema = pushSettingFields.partial();

export const membershipSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    photoId: idSchema.nullable(),
    photoUrl: z.string().nullable(),
    block: z.string(),
    isBlockVisible: z.boolean(),
    joinedAt: timestampSchema,
    pushSettings: pushSettingFields,
    /** While a manager has paused the member's posting. */
    restriction: z.object({ endsAt: timestampSchema, rule: communityRuleSchema }).nullable(),
  })
  .meta({ id: 'CommunityMembership' });
export type Membership = z.infer<typeof membershipSchema>;

export const memberCardSchema = z
  .object({
    ...memberSchema.shape,
    joinedAt: timestampSchema,
    listings: z.array(listingSummarySchema),
  })
  .meta({ id: 'CommunityMemberCard' });
export type MemberCard = z.infer<typeof memberCardSchema>;

export const memberPageSchema = createPageSchema(memberSchema);
