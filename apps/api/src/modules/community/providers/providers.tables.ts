import { providerCategorySchema } from '@serambi/contracts/community';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn } from '../../../common/database/columns';
import { createEstateIdColumn } from '../../estates/estates.tables';
import { createContentIdColumn } from '../contents/contents.tables';

export const providerCategoryEnum = createEnum(
  'community_provider_category',
  providerCategorySchema,
);

/**
 * A provider's name is the title of its oldest visible recommendation, so that the word filter,
 * blocking and moderation apply to the name too. With no visible recommendation it is invisible.
 */
export const providers = pgTable(
  'community_providers',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    phone: text().notNull(),
    category: providerCategoryEnum().notNull(),
  },
  (table) => [unique('community_providers_phone_key').on(table.estateId, table.phone)],
);

export const recommendations = pgTable('community_recommendations', {
  id: createContentIdColumn().primaryKey(),
  unitId: uuid().notNull(),
  /** The comment that attached the provider. While visible, its text stands for an empty note. */
  commentId: uuid(),
});
