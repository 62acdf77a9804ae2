import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type LogEntry,
  type LogFilter,
  type LogName,
  type LogQuery,
  logEntryPageSchema,
  logFilterSchema,
  logNameSchema,
  logQuerySchema,
} from '@serambi/contracts/logs';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { LogsService } from './logs.service';

@Controller('manager/logs/:logName')
export class LogsController {
  constructor(private readonly logs: LogsService) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: logEntryPageSchema })
  listEntries(
    @CurrentActor() actor: StaffActor,
    @Param('logName', { schema: logNameSchema }) logName: LogName,
    @Query({ schema: logQuerySchema }) query: LogQuery,
  ): Promise<Page<LogEntry>> {
    return this.logs.listEntries(actor, logName, query);
  }

  @Get('export')
  @Endpoint({ actors: ['manager'], status: 200 })
  exportEntries(
    @CurrentActor() actor: StaffActor,
    @Param('logName', { schema: logNameSchema }) logName: LogName,
    @Query({ schema: logFilterSchema }) filter: LogFilter,
  ): Promise<StreamableFile> {
    return this.logs.exportEntries(actor, logName, filter);
  }
}
