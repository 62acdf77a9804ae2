import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  type AddGuestsInput,
  addGuestsSchema,
  type CreatePassGroupInput,
  createPassGroupSchema,
  type ExtendPassGroupInput,
  extendPassGroupSchema,
  type PassGroup,
  passGroupSchema,
} from '@serambi/contracts/passes';
import type { ResidentActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { GRANT_ACCESS, READ_ACCESS } from './pass-access';
import { PassGroupsService } from './pass-groups.service';

@Controller('pass-groups')
export class PassGroupsController {
  constructor(private readonly groups: PassGroupsService) {}

  @Post()
  @Endpoint({ ...GRANT_ACCESS, response: passGroupSchema, status: 201 })
  createGroup(
    @CurrentActor() actor: ResidentActor,
    @CreationId() id: string,
    @Body({ schema: createPassGroupSchema }) input: CreatePassGroupInput,
  ): Promise<PassGroup> {
    return this.groups.createGroup(actor, id, input);
  }

  @Get(':id')
  @Endpoint({ ...READ_ACCESS, response: passGroupSchema })
  getGroup(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<PassGroup> {
    return this.groups.getGroup(actor, id);
  }

  @Patch(':id')
  @Endpoint({ ...GRANT_ACCESS, response: passGroupSchema })
  extendGroup(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Body({ schema: extendPassGroupSchema }) input: ExtendPassGroupInput,
  ): Promise<PassGroup> {
    return this.groups.extendGroup(actor, id, input);
  }

  @Post(':id/guests')
  @Endpoint({ ...GRANT_ACCESS, response: passGroupSchema })
  addGuests(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @CreationId() requestId: string,
    @Body({ schema: addGuestsSchema }) input: AddGuestsInput,
  ): Promise<PassGroup> {
    return this.groups.addGuests(actor, id, requestId, input);
  }

  @Post(':id/revoke')
  @Endpoint({ ...READ_ACCESS, response: passGroupSchema })
  revokeGroup(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<PassGroup> {
    return this.groups.revokeGroup(actor, id);
  }
}
