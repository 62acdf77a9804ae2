import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { Listing, ListingQuery, ListingSummary } from '@serambi/contracts/community';
import { and, eq, sql } from 'drizzle-orm';
import { Database, type Executor } from '../../../common/database/database';
import { buildOpaquePlaceholder } from '../../../common/database/plan-caching';
import type { Statement } from '../../../common/database/prepare-list';
import { requireFound } from '../../../common/errors/problem-error';
import { buildPage, getCursorValues, PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import { CURRENT_VIEWER } from '../access/visibility';
import { isBookmarked } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { getCreationPosition, hasRequestedId, isAfterCursor } from '../contents/pagination';
import { prepareStatements } from '../contents/prepare-statements';
import { ConversationReader } from '../conversations/conversation-reader';
import { buildListingCriteriaFilter } from './listing-criteria';
import { getExpiryCutoff } from './listing-status';
import {
  type ListingSummaryFields,
  selectListing,
  selectListingSummaries,
  toListing,
  toListingSummary,
} from './listing-views';
import { listings } from './listings.tables';

const isOnMarket = sql`(${listings.status} in ('available', 'reserved')
  and ${contents.createdAt} > ${buildOpaquePlaceholder('expiryCutoff', 'timestamptz')})`;

const SCOPE_FILTERS = {
  market: isOnMarket,
  mine: eq(contents.authorId, CURRENT_VIEWER.memberId),
  bookmarked: isBookmarked,
  seller: and(isOnMarket, eq(contents.authorId, sql.placeholder('sellerId'))),
};

type Scope = keyof typeof SCOPE_FILTERS;

const matchesCriteria = buildListingCriteriaFilter({
  type: sql`${sql.placeholder('type')}::community_listing_type`,
  category: sql`${sql.placeholder('category')}::community_listing_category`,
  minPriceCents: sql`${sql.placeholder('minPriceCents')}::int`,
  maxPriceCents: sql`${sql.placeholder('maxPriceCents')}::int`,
});

@Injectable()
export class ListingReader {
  private readonly db: Executor;
  private readonly selectPage: Record<Scope, Statement<ListingSummaryFields>>;
  private readonly selectByIds: Statement<ListingSummaryFields>;

  constructor(
    { db }: Database,
    private readonly conversationReader: ConversationReader,
  ) {
    this.db = db;
    this.selectPage = prepareStatements(
      'select_community_listings',
      SCOPE_FILTERS,
      (name, filter) =>
        selectListingSummaries(db, and(filter, matchesCriteria, isAfterCursor))
          .limit(PAGE_ROW_LIMIT)
          .prepare(name),
    );
    this.selectByIds = selectListingSummaries(db, hasRequestedId).prepare(
      'select_community_listings',
    );
  }

  async listListings(
    viewer: Viewer,
    query: Omit<ListingQuery, 'scope'> & { scope?: Scope; sellerId?: string },
  ): Promise<Page<ListingSummary>> {
    const rows = await this.selectPage[query.scope ?? 'market'].execute({
      ...viewer,
      ...getCursorValues(query.cursor),
      expiryCutoff: getExpiryCutoff(viewer.now),
      sellerId: query.sellerId,
      type: query.type,
      category: query.category,
      minPriceCents: query.minPriceCents,
      maxPriceCents: query.maxPriceCents,
    });
    return buildPage(rows, getCreationPosition, (row) => toListingSummary(row, viewer));
  }

  async findSummaries(viewer: Viewer, ids: string[]): Promise<ListingSummary[]> {
    if (ids.length === 0) return [];
    const rows = await this.selectByIds.execute({ ...viewer, ids });
    return rows.map((row) => toListingSummary(row, viewer));
  }

  async getListing(viewer: Viewer, id: string): Promise<Listing> {
    const row = requireFound((await selectListing(this.db, id).execute(viewer))[0], 'Listing');
    return toListing(row, await this.conversationReader.listEnquiries(viewer, id), viewer);
  }
}
