import {
  listingCategorySchema,
  listingConditionSchema,
  listingStatusSchema,
  listingTypeSchema,
} from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import { check, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createEnum } from '../../../common/database/columns';
import { createContentIdColumn } from '../contents/contents.tables';

export const listingTypeEnum = createEnum('community_listing_type', listingTypeSchema);
export const listingStatusEnum = createEnum('community_listing_status', listingStatusSchema);
export const listingCategoryEnum = createEnum('community_listing_category', listingCategorySchema);
export const listingConditionEnum = createEnum(
  'community_listing_condition',
  listingConditionSchema,
);

export const listings = pgTable(
  'community_listings',
  {
    id: createContentIdColumn().primaryKey(),
    type: listingTypeEnum().notNull(),
    category: listingCategoryEnum().notNull(),
    condition: listingConditionEnum(),
    priceCents: integer(),
    /** Expiry by age is computed on reading. `expired` is stored when the seller moves out. */
    status: listingStatusEnum().notNull().default('available'),
    buyerConversationId: uuid(),
  },
  (table) => [
    check(
      'community_listings_price_check',
      sql`coalesce(${table.priceCents} >= 0, ${table.type} = 'request')`,
    ),
    check(
      'community_listings_buyer_check',
      sql`${table.buyerConversationId} is null or ${table.status} in ('reserved', 'sold')`,
    ),
  ],
);
