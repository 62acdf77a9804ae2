import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type CreateListingInput,
  createListingSchema,
  type Listing,
  type ListingBuyerInput,
  type ListingQuery,
  type ListingSummary,
  listingBuyerSchema,
  listingPageSchema,
  listingQuerySchema,
  listingSchema,
  type UpdateListingInput,
  updateListingSchema,
} from '@serambi/contracts/community';
import { CreationId, IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ContentsService } from '../contents/contents.service';
import { ListingReader } from './listing-reader';
import { ListingsService } from './listings.service';

@Controller('community/listings')
export class ListingsController {
  constructor(
    private readonly listings: ListingsService,
    private readonly reader: ListingReader,
    private readonly contents: ContentsService,
  ) {}

  @Get()
  @MemberEndpoint(listingPageSchema)
  listListings(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: listingQuerySchema }) query: ListingQuery,
  ): Promise<Page<ListingSummary>> {
    return this.reader.listListings(viewer, query);
  }

  @Post()
  @MemberEndpoint(listingSchema, 201)
  createListing(
    @CurrentViewer() viewer: Viewer,
    @CreationId() id: string,
    @Body({ schema: createListingSchema }) input: CreateListingInput,
  ): Promise<Listing> {
    return this.listings.createListing(viewer, id, input);
  }

  @Get(':id')
  @MemberEndpoint(listingSchema)
  getListing(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Listing> {
    return this.reader.getListing(viewer, id);
  }

  @Patch(':id')
  @MemberEndpoint(listingSchema)
  updateListing(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: updateListingSchema }) input: UpdateListingInput,
  ): Promise<Listing> {
    return this.listings.updateListing(viewer, id, input);
  }

  @Delete(':id')
  @MemberEndpoint()
  deleteListing(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.contents.deleteOwnContent(viewer, 'listing', id);
  }

  @Post(':id/reserve')
  @MemberEndpoint(listingSchema)
  reserveListing(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: listingBuyerSchema }) input: ListingBuyerInput,
  ): Promise<Listing> {
    return this.listings.applyAction(viewer, id, 'reserve', input);
  }

  @Post(':id/release')
  @MemberEndpoint(listingSchema)
  releaseListing(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Listing> {
    return this.listings.applyAction(viewer, id, 'release');
  }

  @Post(':id/mark-sold')
  @MemberEndpoint(listingSchema)
  markSold(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: listingBuyerSchema }) input: ListingBuyerInput,
  ): Promise<Listing> {
    return this.listings.applyAction(viewer, id, 'markSold', input);
  }

  @Post(':id/undo-sold')
  @MemberEndpoint(listingSchema)
  undoSold(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Listing> {
    return this.listings.applyAction(viewer, id, 'undoSold');
  }

  @Post(':id/renew')
  @MemberEndpoint(listingSchema)
  renewListing(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Listing> {
    return this.listings.applyAction(viewer, id, 'renew');
  }
}
