import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type ApprovalResult,
  type ApproveResidentsInput,
  approvalResultSchema,
  approveResidentsSchema,
  type CorrectResidentInput,
  correctResidentSchema,
  type ManagedResident,
  type ManagedResidentPage,
  managedResidentPageSchema,
  managedResidentSchema,
  type RejectResidentInput,
  type ResidentQuery,
  rejectResidentSchema,
  residentQuerySchema,
} from '@serambi/contracts/residents';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../common/http/parameters';
import { ResidentManagementService } from './resident-management.service';
import { ResidentSearchService } from './resident-search.service';

@Controller('manager/residents')
export class ResidentManagementController {
  constructor(
    private readonly management: ResidentManagementService,
    private readonly search: ResidentSearchService,
  ) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: managedResidentPageSchema })
  listResidents(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: residentQuerySchema }) query: ResidentQuery,
  ): Promise<ManagedResidentPage> {
    return this.search.listResidents(actor, query);
  }

  @Post('approve')
  @Endpoint({ actors: ['manager'], response: approvalResultSchema })
  approveResidents(
    @CurrentActor() actor: StaffActor,
    @Body({ schema: approveResidentsSchema }) input: ApproveResidentsInput,
  ): Promise<ApprovalResult> {
    return this.management.approveResidents(actor, input.residentIds);
  }

  @Get(':id')
  @Endpoint({ actors: ['manager'], response: managedResidentSchema })
  getResident(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<ManagedResident> {
    return this.search.getResident(actor, id);
  }

  @Patch(':id')
  @Endpoint({ actors: ['manager'], response: managedResidentSchema })
  correctResident(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: correctResidentSchema }) input: CorrectResidentInput,
  ): Promise<ManagedResident> {
    return this.management.correctResident(actor, id, input);
  }

  @Post(':id/reject')
  @Endpoint({ actors: ['manager'] })
  rejectResident(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: rejectResidentSchema }) input: RejectResidentInput,
  ): Promise<void> {
    return this.management.rejectResident(actor, id, input.reason);
  }

  @Post(':id/move-out')
  @Endpoint({ actors: ['manager'] })
  moveOutResident(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<void> {
    return this.management.moveOutResident(actor, id);
  }
}
