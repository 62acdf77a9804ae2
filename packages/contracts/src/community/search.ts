import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, pageQuerySchema } from '../common';
import { COMMUNITY_LIMITS } from './limits';
import {
  listingCategorySchema,
  listingSummarySchema,
  listingTypeSchema,
  priceCentsSchema,
} from './listing';
import { postSchema } from './post';
import { providerSummarySchema } from './provider';

/** The most providers, and the most listings, in a search without `type`. */
export const SEARCH_GROUP_SIZE = 10;

export const searchResultTypeSchema = z.enum(['provider', 'listing', 'post']);
export type SearchResultType = z.infer<typeof searchResultTypeSchema>;

/**
 * Without `type`, the first page has providers, listings and then a page of posts, and later pages
 * continue the posts. With `type`, every page has that type alone.
 */
export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(COMMUNITY_LIMITS.searchLength, { allowEmpty: true }),
  type: searchResultTypeSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('provider'), id: idSchema, provider: providerSummarySchema }),
    z.object({ type: z.literal('listing'), id: idSchema, listing: listingSummarySchema }),
    z.object({
      type: z.literal('post'),
      id: idSchema,
      post: postSchema,
      /** The text of a matching comment, when the post's own text does not match. */
      matchedComment: z.string().nullable(),
    }),
  ])
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = createPageSchema(searchResultSchema);

/** An alert for new listings that match every given field. */
export const createSavedSearchSchema = z.object({
  query: createTextSchema(COMMUNITY_LIMITS.searchLength, { allowEmpty: true }).optional(),
  type: listingTypeSchema.nullish(),
  category: listingCategorySchema.nullish(),
  minPriceCents: priceCentsSchema.nullish(),
  maxPriceCents: priceCentsSchema.nullish(),
});
export type CreateSavedSearchInput = z.infer<typeof createSavedSearchSchema>;

export const savedSearchSchema = z
  .object({
    id: idSchema,
    query: z.string(),
    type: listingTypeSchema.nullable(),
    category: listingCategorySchema.nullable(),
    minPriceCents: z.int().nullable(),
    maxPriceCents: z.int().nullable(),
  })
  .meta({ id: 'SavedSearch' });
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchPageSchema = createPageSchema(savedSearchSchema);
