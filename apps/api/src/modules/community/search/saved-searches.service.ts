import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  COMMUNITY_LIMITS,
  type CreateSavedSearchInput,
  type SavedSearch,
} from '@serambi/contracts/community';
import { and, desc, eq } from 'drizzle-orm';
import { Database } from '../../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../../common/errors/problem-error';
import { deriveId } from '../../../common/http/parameters';
import type { Viewer } from '../access/viewer';
import { lockMember } from '../members/member-lookup';
import { savedSearches } from './search.tables';
import { buildTextQuery } from './tokenizer';

@Injectable()
export class SavedSearchesService {
  constructor(private readonly database: Database) {}

  async listSavedSearches(viewer: Viewer): Promise<Page<SavedSearch>> {
    const items = await this.database.db
      .select()
      .from(savedSearches)
      .where(eq(savedSearches.memberId, viewer.memberId))
      .orderBy(desc(savedSearches.createdAt));
    return { items, nextCursor: null };
  }

  /** Saving the same criteria again gives the same saved search. */
  async createSavedSearch(
    { estateId, memberId, now }: Viewer,
    input: CreateSavedSearchInput,
  ): Promise<SavedSearch> {
    const {
      query = '',
      type = null,
      category = null,
      minPriceCents = null,
      maxPriceCents = null,
    } = input;
    const textQuery = buildTextQuery(query);
    if (query && !textQuery) throw createFieldError('query', 'invalid');
    const criteria = { textQuery, type, category, minPriceCents, maxPriceCents };
    const savedSearch = { ...criteria, id: deriveId(memberId, criteria), query };
    await this.database.runTransaction(async (tx) => {
      await lockMember(tx, estateId, memberId);
      await tx
        .insert(savedSearches)
        .values({ ...savedSearch, memberId, createdAt: now })
        .onConflictDoNothing();
      const limit = COMMUNITY_LIMITS.savedSearchCount;
      if ((await tx.$count(savedSearches, eq(savedSearches.memberId, memberId))) > limit) {
        throw new ProblemError('saved_search_limit', `A member can have ${limit} saved searches`, {
          limit,
        });
      }
    });
    return savedSearch;
  }

  async deleteSavedSearch(viewer: Viewer, id: string): Promise<void> {
    const [row] = await this.database.db
      .delete(savedSearches)
      .where(and(eq(savedSearches.id, id), eq(savedSearches.memberId, viewer.memberId)))
      .returning();
    requireFound(row, 'Saved search');
  }
}
