import { z } from 'zod';
import { phoneSchema } from '../auth';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { contentFields, createCommunityTextSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';

export const providerCategorySchema = z
  .enum([
    'aircon',
    'plumbing',
    'electrical',
    'handyman',
    'cleaning',
    'renovation',
    'moving',
    'pest_control',
    'tuition',
    'health',
    'pets',
    'food',
    'other',
  ])
  .meta({ id: 'ProviderCategory' });
export type ProviderCategory = z.infer<typeof providerCategorySchema>;

/** A phone number that the estate already knows names the existing provider. */
export const newProviderSchema = z.object({
  name: createCommunityTextSchema(COMMUNITY_LIMITS.titleLength),
  phone: phoneSchema,
  category: providerCategorySchema,
});
export type NewProviderInput = z.infer<typeof newProviderSchema>;

export const saveRecommendationSchema = z.object({
  body: createCommunityTextSchema(COMMUNITY_LIMITS.commentLength, { allowEmpty: true }).optional(),
});
export type SaveRecommendationInput = z.infer<typeof saveRecommendationSchema>;

export const createProviderSchema = newProviderSchema.extend(saveRecommendationSchema.shape);
export type CreateProviderInput = z.infer<typeof createProviderSchema>;

export const providerQuerySchema = pageQuerySchema.extend({
  category: providerCategorySchema.optional(),
});
export type ProviderQuery = z.infer<typeof providerQuerySchema>;

export const providerSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string(),
    category: providerCategorySchema,
    householdCount: z.int(),
    isRecommendedByMe: z.boolean(),
    latestNote: z.string().nullable(),
    lastRecommendedAt: timestampSchema,
  })
  .meta({ id: 'ProviderSummary' });
export type ProviderSummary = z.infer<typeof providerSummarySchema>;

export const providerPageSchema = createPageSchema(providerSummarySchema);

/** `body` is the note, which can be empty. */
export const recommendationSchema = z.object(contentFields).meta({ id: 'Recommendation' });
export type Recommendation = z.infer<typeof recommendationSchema>;

export const providerSchema = z
  .object({ ...providerSummarySchema.shape, recommendations: z.array(recommendationSchema) })
  .meta({ id: 'Provider' });
export type Provider = z.infer<typeof providerSchema>;
