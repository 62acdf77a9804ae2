import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type CreatePassInput,
  createPassSchema,
  type Pass,
  type PassAttempt,
  type PassListItem,
  type PassListQuery,
  type PassOverview,
  passHistorySchema,
  passListQuerySchema,
  passOverviewSchema,
  passPageSchema,
  passSchema,
  type UpdatePassInput,
  updatePassSchema,
} from '@serambi/contracts/passes';
import type { ResidentActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { GRANT_ACCESS, READ_ACCESS } from './pass-access';
import { PassCreationService } from './pass-creation.service';
import { PassListService } from './pass-list.service';
import { PassReader } from './pass-reader';
import { PassesService } from './passes.service';

@Controller('passes')
export class PassesController {
  constructor(
    private readonly creation: PassCreationService,
    private readonly list: PassListService,
    private readonly reader: PassReader,
    private readonly passes: PassesService,
  ) {}

  @Get()
  @Endpoint({ ...READ_ACCESS, response: passPageSchema })
  listPasses(
    @CurrentActor() actor: ResidentActor,
    @Query({ schema: passListQuerySchema }) query: PassListQuery,
  ): Promise<Page<PassListItem>> {
    return this.list.listPasses(actor, query);
  }

  @Get('overview')
  @Endpoint({ ...READ_ACCESS, response: passOverviewSchema })
  getOverview(@CurrentActor() actor: ResidentActor): Promise<PassOverview> {
    return this.list.getOverview(actor);
  }

  @Post()
  @Endpoint({ ...GRANT_ACCESS, response: passSchema, status: 201 })
  createPass(
    @CurrentActor() actor: ResidentActor,
    @CreationId() id: string,
    @Body({ schema: createPassSchema }) input: CreatePassInput,
  ): Promise<Pass> {
    return this.creation.createPass(actor, id, input);
  }

  @Get(':id')
  @Endpoint({ ...READ_ACCESS, response: passSchema })
  getPass(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<Pass> {
    return this.reader.getPass(actor, id);
  }

  @Get(':id/history')
  @Endpoint({ ...READ_ACCESS, response: passHistorySchema })
  listHistory(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PassAttempt>> {
    return this.passes.listHistory(actor, id, query);
  }

  @Patch(':id')
  @Endpoint({ ...GRANT_ACCESS, response: passSchema })
  updatePass(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Body({ schema: updatePassSchema }) input: UpdatePassInput,
  ): Promise<Pass> {
    return this.passes.updatePass(actor, id, input);
  }

  @Post(':id/rotate-code')
  @Endpoint({ ...GRANT_ACCESS, response: passSchema })
  rotatePassCode(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<Pass> {
    return this.passes.rotatePassCode(actor, id);
  }

  @Post(':id/revoke')
  @Endpoint({ ...READ_ACCESS, response: passSchema })
  revokePass(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<Pass> {
    return this.passes.revokePass(actor, id);
  }

  @Post(':id/mark-shared')
  @Endpoint({ ...READ_ACCESS, response: passSchema })
  markPassShared(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<Pass> {
    return this.passes.markPassShared(actor, id);
  }
}
