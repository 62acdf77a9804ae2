import { Controller, Get, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type PassAttempt,
  type PassListQuery,
  passHistorySchema,
  passListQuerySchema,
  type StaffPass,
  type StaffPassDetail,
  staffPassDetailSchema,
  staffPassPageSchema,
} from '@serambi/contracts/passes';
import type { AccessRule } from '../../../common/access/access-rule';
import type { StaffActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../../common/http/parameters';
import { ManagerPassesService } from './manager-passes.service';

const ACCESS: AccessRule = { actors: ['manager'], feature: 'passes' };

@Controller('manager/passes')
export class ManagerPassesController {
  constructor(private readonly passes: ManagerPassesService) {}

  @Get()
  @Endpoint({ ...ACCESS, response: staffPassPageSchema })
  listPasses(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: passListQuerySchema }) query: PassListQuery,
  ): Promise<Page<StaffPass>> {
    return this.passes.listPasses(actor, query);
  }

  @Get(':id')
  @Endpoint({ ...ACCESS, response: staffPassDetailSchema })
  getPass(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<StaffPassDetail> {
    return this.passes.getPass(actor, id);
  }

  @Get(':id/history')
  @Endpoint({ ...ACCESS, response: passHistorySchema })
  listHistory(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PassAttempt>> {
    return this.passes.listHistory(actor, id, query);
  }
}
