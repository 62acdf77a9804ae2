import { pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../common/database/columns';
import { units } from '../../estates/estates.tables';
import { createContentIdColumn } from '../contents/contents.tables';

/** A vote belongs to a unit, and records no member. */
export const pollVotes = pgTable(
  'community_poll_votes',
  {
    postId: createContentIdColumn(),
    unitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    optionIndex: smallint().notNull(),
    votedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'community_poll_votes_pk', columns: [table.postId, table.unitId] }),
  ],
);
