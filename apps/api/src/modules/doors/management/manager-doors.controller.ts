import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type DoorGrants,
  type DoorGrantsInput,
  type DoorInput,
  type DoorUpdate,
  doorGrantsInputSchema,
  doorGrantsSchema,
  doorInputSchema,
  doorUpdateSchema,
  type ManagedDoor,
  managedDoorPageSchema,
  managedDoorSchema,
} from '@serambi/contracts/doors';
import type { StaffActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { DoorGrantsService } from './door-grants.service';
import { ManagerDoorsService } from './manager-doors.service';

@Controller('manager/doors')
export class ManagerDoorsController {
  constructor(
    private readonly doors: ManagerDoorsService,
    private readonly grants: DoorGrantsService,
  ) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: managedDoorPageSchema })
  listManagedDoors(@CurrentActor() actor: StaffActor): Promise<Page<ManagedDoor>> {
    return this.doors.listDoors(actor);
  }

  @Post()
  @Endpoint({ actors: ['manager'], response: managedDoorSchema, status: 201 })
  createDoor(
    @CurrentActor() actor: StaffActor,
    @CreationId() id: string,
    @Body({ schema: doorInputSchema }) input: DoorInput,
  ): Promise<ManagedDoor> {
    return this.doors.createDoor(actor, id, input);
  }

  @Patch(':id')
  @Endpoint({ actors: ['manager'], response: managedDoorSchema })
  updateDoor(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: doorUpdateSchema }) update: DoorUpdate,
  ): Promise<ManagedDoor> {
    return this.doors.updateDoor(actor, id, update);
  }

  @Delete(':id')
  @Endpoint({ actors: ['manager'] })
  removeDoor(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<void> {
    return this.doors.removeDoor(actor, id);
  }

  @Get(':id/grants')
  @Endpoint({ actors: ['manager'], response: doorGrantsSchema })
  getGrants(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<DoorGrants> {
    return this.grants.getGrants(actor, id);
  }

  @Put(':id/grants')
  @Endpoint({ actors: ['manager'] })
  replaceGrants(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: doorGrantsInputSchema }) input: DoorGrantsInput,
  ): Promise<void> {
    return this.grants.replaceGrants(actor, id, input);
  }
}
