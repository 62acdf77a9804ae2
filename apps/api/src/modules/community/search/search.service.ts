import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  SEARCH_GROUP_SIZE,
  type SearchQuery,
  type SearchResult,
  type SearchResultType,
} from '@serambi/contracts/community';
import { Database } from '../../../common/database/database';
import type { Statement } from '../../../common/database/prepare-list';
import { buildPage, getCursorValues } from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import { ListingReader } from '../listings/listing-reader';
import { getExpiryCutoff } from '../listings/listing-status';
import { PostReader } from '../posts/post-reader';
import { ProviderReader } from '../providers/provider-reader';
import { prepareMatchStatement, type SearchMatch } from './match-statement';
import { buildTextQuery } from './tokenizer';

@Injectable()
export class SearchService {
  private readonly selectMatches: Statement<SearchMatch>;

  constructor(
    { db }: Database,
    private readonly postReader: PostReader,
    private readonly listingReader: ListingReader,
    private readonly providerReader: ProviderReader,
  ) {
    this.selectMatches = prepareMatchStatement(db);
  }

  async searchCommunity(
    viewer: Viewer,
    { q, type, cursor }: SearchQuery,
  ): Promise<Page<SearchResult>> {
    const textQuery = buildTextQuery(q);
    if (!textQuery) return { items: [], nextCursor: null };
    const matches = await this.selectMatches.execute({
      ...viewer,
      ...getCursorValues(cursor),
      textQuery,
      expiryCutoff: getExpiryCutoff(viewer.now),
    });
    const filterMatches = (matchType: SearchResultType): SearchMatch[] =>
      matches.filter((match) => match.type === matchType);
    const page = buildPage(
      filterMatches(type ?? 'post'),
      (match) => match,
      (match) => match,
    );
    const leadingMatches = (type || cursor ? [] : (['provider', 'listing'] as const)).flatMap(
      (matchType) => filterMatches(matchType).slice(0, SEARCH_GROUP_SIZE),
    );
    return { ...page, items: await this.loadResults(viewer, [...leadingMatches, ...page.items]) };
  }

  private async loadResults(viewer: Viewer, matches: SearchMatch[]): Promise<SearchResult[]> {
    const listIds = (type: SearchResultType): string[] =>
      matches.filter((match) => match.type === type).map((match) => match.id);
    const [providers, listings, posts] = await Promise.all([
      this.providerReader.findSummaries(viewer, listIds('provider')),
      this.listingReader.findSummaries(viewer, listIds('listing')),
      this.postReader.findPosts(viewer, listIds('post')),
    ]);
    return [
      ...providers.map((provider) => ({ type: 'provider' as const, id: provider.id, provider })),
      ...listings.map((listing) => ({ type: 'listing' as const, id: listing.id, listing })),
      ...matches.flatMap(({ id, matchedComment }) => {
        const post = posts.find((candidate) => candidate.id === id);
        return post ? { type: 'post' as const, id, post, matchedComment } : [];
      }),
    ];
  }
}
