import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type CreateSavedSearchInput,
  createSavedSearchSchema,
  type SavedSearch,
  type SearchQuery,
  type SearchResult,
  savedSearchPageSchema,
  savedSearchSchema,
  searchPageSchema,
  searchQuerySchema,
} from '@serambi/contracts/community';
import { IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { SavedSearchesService } from './saved-searches.service';
import { SearchService } from './search.service';

@Controller('community')
export class SearchController {
  constructor(
    private readonly search: SearchService,
    private readonly savedSearches: SavedSearchesService,
  ) {}

  @Get('search')
  @MemberEndpoint(searchPageSchema)
  searchCommunity(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Promise<Page<SearchResult>> {
    return this.search.searchCommunity(viewer, query);
  }

  @Get('saved-searches')
  @MemberEndpoint(savedSearchPageSchema)
  listSavedSearches(@CurrentViewer() viewer: Viewer): Promise<Page<SavedSearch>> {
    return this.savedSearches.listSavedSearches(viewer);
  }

  @Post('saved-searches')
  @MemberEndpoint(savedSearchSchema, 201)
  createSavedSearch(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createSavedSearchSchema }) input: CreateSavedSearchInput,
  ): Promise<SavedSearch> {
    return this.savedSearches.createSavedSearch(viewer, input);
  }

  @Delete('saved-searches/:id')
  @MemberEndpoint()
  deleteSavedSearch(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.savedSearches.deleteSavedSearch(viewer, id);
  }
}
