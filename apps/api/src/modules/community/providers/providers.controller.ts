import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type CreateProviderInput,
  createProviderSchema,
  type Provider,
  type ProviderQuery,
  type ProviderSummary,
  providerPageSchema,
  providerQuerySchema,
  providerSchema,
  type SaveRecommendationInput,
  saveRecommendationSchema,
} from '@serambi/contracts/community';
import { IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ProviderReader } from './provider-reader';
import { ProvidersService } from './providers.service';

@Controller('community/providers')
export class ProvidersController {
  constructor(
    private readonly providers: ProvidersService,
    private readonly reader: ProviderReader,
  ) {}

  @Get()
  @MemberEndpoint(providerPageSchema)
  listProviders(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: providerQuerySchema }) query: ProviderQuery,
  ): Promise<Page<ProviderSummary>> {
    return this.reader.listProviders(viewer, query);
  }

  @Post()
  @MemberEndpoint(providerSchema, 201)
  createProvider(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createProviderSchema }) input: CreateProviderInput,
  ): Promise<Provider> {
    return this.providers.saveRecommendation(viewer, input, { body: input.body });
  }

  @Get(':id')
  @MemberEndpoint(providerSchema)
  getProvider(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Provider> {
    return this.reader.getProvider(viewer, id);
  }

  @Put(':id/recommendation')
  @MemberEndpoint(providerSchema)
  saveRecommendation(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: saveRecommendationSchema }) input: SaveRecommendationInput,
  ): Promise<Provider> {
    return this.providers.saveRecommendation(viewer, id, input);
  }

  @Delete(':id/recommendation')
  @MemberEndpoint()
  withdrawRecommendation(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.providers.withdrawRecommendation(viewer, id);
  }
}
