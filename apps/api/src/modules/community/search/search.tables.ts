import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../common/database/columns';
import { listingCategoryEnum, listingTypeEnum } from '../listings/listings.tables';
import { createMemberIdColumn } from '../members/members.tables';

export const savedSearches = pgTable(
  'community_saved_searches',
  {
    id: uuid().primaryKey(),
    memberId: createMemberIdColumn(),
    query: text().notNull(),
    /** `query` as tsquery text, or null to match any text. */
    textQuery: text(),
    type: listingTypeEnum(),
    category: listingCategoryEnum(),
    minPriceCents: integer(),
    maxPriceCents: integer(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('community_saved_searches_member_index').on(table.memberId)],
);
