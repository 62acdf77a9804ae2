import { Controller, Get, Post, Query } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type DataExport,
  type DeletionRequest,
  type DeletionRequestQuery,
  dataExportSchema,
  deletionRequestPageSchema,
  deletionRequestQuerySchema,
} from '@serambi/contracts/privacy';
import type { ResidentActor, StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { DataExportService } from './data-export.service';
import { DeletionRequestsService } from './deletion-requests.service';

@Controller()
export class PrivacyController {
  constructor(
    private readonly dataExport: DataExportService,
    private readonly deletionRequests: DeletionRequestsService,
  ) {}

  @Get('me/data-export')
  @Endpoint({ actors: ['resident'], response: dataExportSchema })
  exportData(@CurrentActor() actor: ResidentActor): Promise<DataExport> {
    return this.dataExport.exportData(actor);
  }

  @Post('deletion')
  @Endpoint({ actors: ['resident'] })
  requestDeletion(@CurrentActor() actor: ResidentActor): Promise<void> {
    return this.deletionRequests.requestDeletion(actor);
  }

  @Get('manager/deletion-requests')
  @Endpoint({ actors: ['manager'], response: deletionRequestPageSchema })
  listDeletionRequests(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: deletionRequestQuerySchema }) query: DeletionRequestQuery,
  ): Promise<Page<DeletionRequest>> {
    return this.deletionRequests.listRequests(actor, query);
  }
}
