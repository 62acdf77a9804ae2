import { z } from 'zod';
import { timestampSchema } from '../common';
import { createCommunityTextSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';

export const DEFAULT_POLL_DURATION_DAYS = 7;

export const pollOptionsSchema = z
  .array(createCommunityTextSchema(COMMUNITY_LIMITS.titleLength))
  .min(COMMUNITY_LIMITS.minPollOptionCount)
  .max(COMMUNITY_LIMITS.maxPollOptionCount)
  .refine((labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length, {
    params: { code: 'duplicate_option' },
  });

export const castVoteSchema = z.object({ optionIndex: z.int().min(0) });
export type CastVoteInput = z.infer<typeof castVoteSchema>;

export const pollSchema = z
  .object({
    options: z.array(z.object({ label: z.string(), voteCount: z.int() })),
    /** The options are frozen once this is above 0. */
    householdCount: z.int(),
    /** The vote of the viewer's household. */
    myOptionIndex: z.int().nullable(),
    closesAt: timestampSchema,
    canVote: z.boolean(),
  })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof pollSchema>;
