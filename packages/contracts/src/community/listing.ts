import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { photoSchema } from '../files';
import { contentFields, createCommunityTextSchema, memberSchema, photoIdsSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';

export const listingTypeSchema = z.enum(['sale', 'giveaway', 'request']);
export type ListingType = z.infer<typeof listingTypeSchema>;

export const listingStatusSchema = z.enum(['available', 'reserved', 'sold', 'expired']);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

export const listingCategorySchema = z
  .enum([
    'furniture',
    'appliances',
    'electronics',
    'home',
    'kids',
    'fashion',
    'sports',
    'books',
    'hobbies',
    'plants',
    'other',
  ])
  .meta({ id: 'ListingCategory' });
export type ListingCategory = z.infer<typeof listingCategorySchema>;

export const listingConditionSchema = z.enum(['new', 'like_new', 'good', 'fair']);
export type ListingCondition = z.infer<typeof listingConditionSchema>;

export const priceCentsSchema = z.int().min(0).max(COMMUNITY_LIMITS.priceCents);

const listingFields = z.object({
  type: listingTypeSchema,
  title: createCommunityTextSchema(COMMUNITY_LIMITS.titleLength),
  body: createCommunityTextSchema(COMMUNITY_LIMITS.postLength, { allowEmpty: true }).optional(),
  category: listingCategorySchema,
  condition: listingConditionSchema.nullish(),
  /** Required for a sale, the budget of a request, and ignored for a giveaway. */
  priceCents: priceCentsSchema.nullish(),
  photoIds: photoIdsSchema.optional(),
});

export const createListingSchema = listingFields.refine(
  (listing) => listing.type !== 'sale' || typeof listing.priceCents === 'number',
  { path: ['priceCents'], params: { code: 'required' } },
);
export type CreateListingInput = z.infer<typeof createListingSchema>;

export const updateListingSchema = listingFields.partial();
export type UpdateListingInput = z.infer<typeof updateListingSchema>;

/**
 * `conversationId` names the buyer's enquiry, and is null for a buyer outside the app. When it is
 * omitted, the buyer is whoever holds the reservation.
 */
export const listingBuyerSchema = z.object({ conversationId: idSchema.nullish() });
export type ListingBuyerInput = z.infer<typeof listingBuyerSchema>;

const priceQuerySchema = z.coerce.number<number>().int().min(0).max(COMMUNITY_LIMITS.priceCents);

export const listingQuerySchema = pageQuerySchema.extend({
  /** The market has available and reserved listings; the other scopes have every status. */
  scope: z.enum(['market', 'mine', 'bookmarked']).optional(),
  type: listingTypeSchema.optional(),
  category: listingCategorySchema.optional(),
  minPriceCents: priceQuerySchema.optional(),
  maxPriceCents: priceQuerySchema.optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

export const listingSummarySchema = z
  .object({
    id: idSchema,
    type: listingTypeSchema,
    title: z.string(),
    category: listingCategorySchema,
    priceCents: z.int().nullable(),
    status: listingStatusSchema,
    thumbnailUrl: z.string().nullable(),
    /** The seller's block, unless they hide it. */
    block: z.string().nullable(),
    listedAt: timestampSchema,
    moderation: contentFields.moderation,
  })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingPageSchema = createPageSchema(listingSummarySchema);

export const enquirySchema = z
  .object({
    conversationId: idSchema,
    member: memberSchema,
    startedAt: timestampSchema,
    lastMessageBody: z.string(),
    unreadCount: z.int(),
    /** The listing is reserved for, or was sold to, this member. */
    isBuyer: z.boolean(),
  })
  .meta({ id: 'Enquiry' });
export type Enquiry = z.infer<typeof enquirySchema>;

export const listingSchema = z
  .object({
    ...listingSummarySchema.shape,
    ...contentFields,
    condition: listingConditionSchema.nullable(),
    photos: z.array(photoSchema),
    expiresAt: timestampSchema,
    isBookmarked: z.boolean(),
    /** The buyer's conversation. Only the seller and that buyer receive it. */
    buyerConversationId: idSchema.nullable(),
    /** For the seller, first come first. Empty for everyone else. */
    enquiries: z.array(enquirySchema),
    canMessage: z.boolean(),
    canReserve: z.boolean(),
    canRelease: z.boolean(),
    canMarkSold: z.boolean(),
    canUndoSold: z.boolean(),
    canRenew: z.boolean(),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;
