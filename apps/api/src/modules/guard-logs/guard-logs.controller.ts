import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type CreateGuardLogInput,
  createGuardLogSchema,
  type GuardLog,
  guardLogPageSchema,
  guardLogSchema,
} from '@serambi/contracts/guard-logs';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor } from '../../common/http/parameters';
import { GuardLogsService } from './guard-logs.service';

@Controller('guard/logs')
export class GuardLogsController {
  constructor(private readonly logs: GuardLogsService) {}

  @Get()
  @Endpoint({ actors: ['guard'], response: guardLogPageSchema })
  listRecentLogs(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<GuardLog>> {
    return this.logs.listRecentLogs(actor, query);
  }

  @Post()
  @Endpoint({ actors: ['guard'], response: guardLogSchema, status: 201 })
  createLog(
    @CurrentActor() actor: StaffActor,
    @CreationId() id: string,
    @Body({ schema: createGuardLogSchema }) input: CreateGuardLogInput,
  ): Promise<GuardLog> {
    return this.logs.createLog(actor, id, input);
  }
}
